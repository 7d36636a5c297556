import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';

/** Sets `shouldNotify`. An editor shows it until the item is first published. */
export function NotifySwitch({ value, onChange }: Pick<SwitchRowProps, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        icon="notifications"
        title={t('content.notify')}
        subtitle={t('content.notifyHint')}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
