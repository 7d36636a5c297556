import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';

export function CommentsSwitch(props: Pick<SwitchRowProps, 'value' | 'onChange' | 'isDisabled'>) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        icon="chatbubbles"
        title={t('moderation.comments.allow')}
        subtitle={t('moderation.comments.allowHint')}
        {...props}
      />
    </RowGroup>
  );
}
