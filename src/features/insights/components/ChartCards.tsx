import { useTranslation } from 'react-i18next';
import type { Overview } from '@/api/insights.api';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import type { Tone } from '@/theme/colors';
import { calculateRunningTotals } from '../figures';
import { DailyChart } from './DailyChart';

interface SeriesTotalProps {
  /** Shows the shape in which the chart draws the series. */
  icon: IconName;
  tone: Tone;
  label: string;
  total: number;
}

function SeriesTotal({ icon, tone, label, total }: SeriesTotalProps) {
  return (
    <Column gap="none" isFlexible>
      <Row gap="xs">
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </Row>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(total)}
      </Text>
    </Column>
  );
}

export function PointsCard({ overview: { days, issuedPoints, spentPoints } }: { overview: Overview }) {
  const { t } = useTranslation();
  const hasPoints = days.some((day) => day.issuedPoints !== 0 || day.spentPoints !== 0);
  return (
    <Card>
      <SectionHeader variant="cardTitle" title={t('insights.points.title')} />
      {hasPoints ? (
        <>
          <Row>
            <SeriesTotal
              icon="remove"
              tone="points"
              label={t('insights.points.issued')}
              total={issuedPoints}
            />
            <SeriesTotal
              icon="ellipsis-horizontal"
              tone="accent"
              label={t('insights.points.spent')}
              total={spentPoints}
            />
          </Row>
          <DailyChart
            label={t('insights.points.chartLabel', { issued: issuedPoints, spent: spentPoints })}
            dates={days.map((day) => day.date)}
            series={[
              {
                variant: 'area',
                tone: 'points',
                values: calculateRunningTotals(days.map((day) => day.issuedPoints)),
              },
              {
                variant: 'dashedLine',
                tone: 'accent',
                values: calculateRunningTotals(days.map((day) => day.spentPoints)),
              },
            ]}
          />
        </>
      ) : (
        <Text tone="secondary">{t('insights.points.empty')}</Text>
      )}
    </Card>
  );
}

export function CertificatesCard({ overview: { days, certificateCount } }: { overview: Overview }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader variant="cardTitle" title={t('insights.certificateChart.title')} />
      {certificateCount > 0 ? (
        <DailyChart
          label={t('insights.certificateChart.chartLabel', { total: certificateCount })}
          dates={days.map((day) => day.date)}
          series={[{ variant: 'bars', tone: 'success', values: days.map((day) => day.certificateCount) }]}
        />
      ) : (
        <Text tone="secondary">{t('insights.certificateChart.empty')}</Text>
      )}
    </Card>
  );
}
