import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ReachCounts } from '@/api/reach.api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { MetricCard } from '@/components/ui/MetricCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { calculatePercent } from '@/lib/percent';

export function ConfirmationTotal({ postId, total }: { postId: string; total: ReachCounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const percent = calculatePercent(total.confirmedCount, total.audienceCount);
  const summary = t('reach.confirmations.summary', {
    count: total.confirmedCount,
    total: total.audienceCount,
  });
  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="figure">{t('common.percent', { value: percent })}</Text>
          <Text tone="secondary">{summary}</Text>
        </Column>
        <IconCircle name="checkmark-done" tone="success" />
      </Row>
      <ProgressBar tone="success" percent={percent} label={summary} />
      <Button
        isCompact
        variant="secondary"
        label={t('reach.confirmations.seeNames')}
        onPress={() => navigation.navigate('Confirmations', { postId })}
      />
    </Card>
  );
}

export function ReachTotals({ total }: { total: ReachCounts }) {
  const { t } = useTranslation();

  function formatShare(count: number) {
    return {
      value: t('common.percent', { value: calculatePercent(count, total.audienceCount) }),
      caption: t('reach.report.share', { count, total: total.audienceCount }),
    };
  }

  return (
    <>
      <Row align="stretch" isStackedForLargeText>
        <MetricCard icon="eye" label={t('reach.report.seen')} {...formatShare(total.seenCount)} />
        <MetricCard
          icon="book"
          tone="points"
          label={t('reach.report.opened')}
          {...formatShare(total.openedCount)}
        />
      </Row>
      <Row align="stretch" isStackedForLargeText>
        <MetricCard
          icon="heart"
          tone="like"
          label={t('reach.report.likes')}
          value={formatNumber(total.likeCount)}
        />
        <MetricCard
          icon="chatbubble"
          tone="success"
          label={t('reach.report.comments')}
          value={formatNumber(total.commentCount)}
        />
      </Row>
    </>
  );
}
