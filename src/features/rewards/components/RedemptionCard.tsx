import { useTranslation } from 'react-i18next';
import type { Redemption } from '@/api/rewards.api';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { RedemptionStatusChip } from './RedemptionStatusChip';
import { RedemptionTimeline } from './RedemptionTimeline';
import { RewardSummary } from './RewardSummary';

export function RedemptionCard({ redemption }: { redemption: Redemption }) {
  const { t } = useTranslation();
  return (
    <Card>
      <RewardSummary
        image={redemption.itemImage}
        name={redemption.itemName}
        caption={t('common.pointCount', { count: redemption.cost })}
        trailing={<RedemptionStatusChip status={redemption.status} />}
      />
      <Divider />
      <RedemptionTimeline redemption={redemption} />
    </Card>
  );
}
