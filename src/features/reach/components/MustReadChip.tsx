import { useTranslation } from 'react-i18next';
import type { MustRead } from '@/api/reach.api';
import { Chip } from '@/components/ui/Chip';

export function MustReadChip({
  isUrgent,
  isConfirmed,
}: Pick<MustRead, 'isUrgent'> & { isConfirmed?: boolean }) {
  const { t } = useTranslation();
  if (isConfirmed) {
    return <Chip tone="success" icon="checkmark-circle" label={t('reach.mustRead.confirmed')} />;
  }
  return isUrgent ? (
    <Chip tone="danger" icon="flash" label={t('reach.mustRead.urgent')} />
  ) : (
    <Chip tone="warning" icon="alert-circle" label={t('reach.mustRead.title')} />
  );
}
