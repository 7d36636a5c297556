import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StoreItem } from '@/api/rewards.api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

export interface AvailabilityCardProps {
  item: StoreItem;
  balance: number;
}

/** What stands between the member and an item, or what happens once they redeem it. */
export function AvailabilityCard({ item: { stock, cost }, balance }: AvailabilityCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (stock === 0) {
    return <Notice tone="warning" icon="cube" message={t('rewards.outOfStockHint')} />;
  }
  if (balance < cost) {
    const progressText = t('rewards.progress', { balance, cost });
    return (
      <Card>
        <Text variant="label">{progressText}</Text>
        <ProgressBar tone="points" percent={(Math.max(balance, 0) / cost) * 100} label={progressText} />
        <Button
          isCompact
          variant="secondary"
          icon="sparkles-outline"
          label={t('points.howToEarn')}
          onPress={() => navigation.navigate('EarnPoints')}
        />
      </Card>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="checkmark-circle"
        tone="success"
        title={t('rewards.balanceCovers')}
        subtitle={t('rewards.balanceAfter', { points: t('common.pointCount', { count: balance - cost }) })}
      />
      <ListRow icon="shield-checkmark" title={t('rewards.reviewTitle')} subtitle={t('rewards.reviewHint')} />
    </RowGroup>
  );
}
