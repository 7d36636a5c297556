import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Overview } from '@/api/insights.api';
import { MetricCard } from '@/components/ui/MetricCard';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateTime, formatNumber } from '@/lib/format';
import { calculatePercent } from '../figures';
import { CertificatesCard, PointsCard } from './ChartCards';
import { ReachCard } from './ReachCard';

function formatCertificateChange({ certificateCount, previousCertificateCount }: Overview): string {
  const difference = certificateCount - previousCertificateCount;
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
  /** Shown between the key figures and the charts. */
  children: ReactNode;
}

export function OverviewFigures({ overview, isOutdated, children }: OverviewFiguresProps) {
  const { computedAt, activeMemberCount, memberCount } = overview;
  if (!computedAt) {
    return (
      <>
        <Notice icon="hourglass" message={t('insights.pendingFigures')} />
        {children}
      </>
    );
  }
  return (
    <Column aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <Row align="stretch">
        <MetricCard
          icon="people"
          label={t('insights.activeMembers')}
          value={t('insights.percent', { percent: calculatePercent(activeMemberCount, memberCount) })}
          caption={t('insights.share', { part: activeMemberCount, total: memberCount })}
        />
        <MetricCard
          icon="school"
          tone="success"
          label={t('insights.certificates')}
          value={formatNumber(overview.certificateCount)}
          caption={formatCertificateChange(overview)}
        />
      </Row>
      <ReachCard tags={overview.tags} />
      {children}
      <PointsCard overview={overview} />
      <CertificatesCard overview={overview} />
      <Text variant="caption" tone="muted" isCentered>
        {t('insights.updatedAt', { time: formatDateTime(computedAt) })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.6 } });
