import { useTranslation } from 'react-i18next';
import { HeaderButton, TitlePill } from '@/components/layout/Header';
import { Row } from '@/components/ui/Stack';

export interface SelectionHeaderProps {
  selectedCount: number;
  onClose: () => void;
}

export function SelectionHeader({ selectedCount, onClose }: SelectionHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <HeaderButton icon="close" label={t('members.bulk.stop')} onPress={onClose} />
      <TitlePill
        title={
          selectedCount > 0
            ? t('members.bulk.selectedCount', { count: selectedCount })
            : t('members.bulk.start')
        }
      />
    </Row>
  );
}
