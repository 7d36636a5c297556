import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Overview } from '@/api/insights.api';
import { MetricCard } from '@/components/ui/MetricCard';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateTime, formatNumber } from '@/lib/format';
import { calculatePercent } from '@/lib/percent';
import { ActiveMembersCard, CertificatesCard, PointsCard } from './ChartCards';
import { ReachCard } from './ReachCard';

function formatChange(t: TFunction, difference: number): string {
  if (difference === 0) {
    return t('insights.sameAsBefore');
  }
  return t(difference > 0 ? 'insights.moreThanBefore' : 'insights.fewerThanBefore', {
    count: Math.abs(difference),
  });
}

export interface OverviewFiguresProps {
  overview: Overview;
  /** Set while `overview` is still that of the previously chosen period. */
  isOutdated: boolean;
}

export function KeyFigures({ overview, isOutdated }: OverviewFiguresProps) {
  const { t } = useTranslation();
  const { computedAt, activeMemberCount, memberCount, certificateCount, previousCertificateCount } = overview;
  if (!computedAt) {
    return <Notice icon="hourglass" message={t('insights.pendingFigures')} />;
  }
  return (
    <Column aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <Row align="stretch" isStackedForLargeText>
        <MetricCard
          icon="people"
          label={t('insights.activeMembers')}
          value={t('common.percent', { value: calculatePercent(activeMemberCount, memberCount) })}
          caption={t('insights.share', { part: activeMemberCount, total: memberCount })}
        />
        <MetricCard
          icon="school"
          tone="success"
          label={t('insights.certificates')}
          value={formatNumber(certificateCount)}
          caption={formatChange(t, certificateCount - previousCertificateCount)}
        />
      </Row>
      <ReachCard tags={overview.tags} />
      <Text variant="caption" tone="muted" isCentered>
        {t('insights.updatedAt', { time: formatDateTime(computedAt) })}
      </Text>
    </Column>
  );
}

export function DailyCharts({ overview, isOutdated }: OverviewFiguresProps) {
  return (
    <Column aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <ActiveMembersCard overview={overview} />
      <PointsCard overview={overview} />
      <CertificatesCard overview={overview} />
    </Column>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.6 } });
