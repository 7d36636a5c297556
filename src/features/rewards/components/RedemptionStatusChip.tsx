import { useTranslation } from 'react-i18next';
import type { RedemptionStatus } from '@/api/rewards.api';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

const STATUS_APPEARANCE: Record<RedemptionStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time', tone: 'warning' },
  approved: { icon: 'checkmark-circle', tone: 'accent' },
  delivered: { icon: 'gift', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'danger' },
};

export function RedemptionStatusChip({ status }: { status: RedemptionStatus }) {
  const { t } = useTranslation();
  return <Chip label={t(`rewards.statuses.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
