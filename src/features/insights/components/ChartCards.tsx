import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Overview } from '@/api/insights.api';
import { Card } from '@/components/ui/Card';
import { Icon, type IconProps } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { calculateRunningTotals } from '../figures';
import { DailyChart } from './DailyChart';

interface ChartFigureProps {
  label: string;
  value: number;
  /** Shows the line style in which the chart draws this figure's series. */
  legendIcon?: Pick<IconProps, 'name' | 'tone'>;
}

function ChartFigure({ label, value, legendIcon }: ChartFigureProps) {
  return (
    <Column accessible gap="none" isFlexible justify="space-between">
      <Row gap="xs" isWrapping>
        {legendIcon && <Icon {...legendIcon} size={18} />}
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </Row>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(value)}
      </Text>
    </Column>
  );
}

interface ChartCardProps {
  title: string;
  isEmpty: boolean;
  emptyMessage: string;
  children: ReactNode;
}

function ChartCard({ title, isEmpty, emptyMessage, children }: ChartCardProps) {
  return (
    <Card>
      <SectionHeader variant="cardTitle" title={title} />
      {isEmpty ? <Text tone="secondary">{emptyMessage}</Text> : children}
    </Card>
  );
}

export function ActiveMembersCard({ overview: { days } }: { overview: Overview }) {
  const { t } = useTranslation();
  const counts = days.map((day) => day.activeMemberCount);
  const highestCount = Math.max(...counts);
  return (
    <ChartCard
      title={t('insights.activityChart.title')}
      isEmpty={highestCount === 0}
      emptyMessage={t('insights.activityChart.empty')}
    >
      <Row align="stretch">
        <ChartFigure label={t('insights.activityChart.today')} value={counts.at(-1) ?? 0} />
        <ChartFigure label={t('insights.activityChart.busiestDay')} value={highestCount} />
      </Row>
      <DailyChart
        label={t('insights.activityChart.chartLabel', { lowestCount: Math.min(...counts), highestCount })}
        dates={days.map((day) => day.date)}
        series={[{ variant: 'bars', tone: 'accent', values: counts }]}
      />
    </ChartCard>
  );
}

export function PointsCard({ overview: { days, issuedPoints, spentPoints } }: { overview: Overview }) {
  const { t } = useTranslation();
  return (
    <ChartCard
      title={t('insights.points.title')}
      isEmpty={days.every((day) => day.issuedPoints === 0 && day.spentPoints === 0)}
      emptyMessage={t('insights.points.empty')}
    >
      <Row align="stretch">
        <ChartFigure
          legendIcon={{ name: 'remove', tone: 'points' }}
          label={t('insights.points.issued')}
          value={issuedPoints}
        />
        <ChartFigure
          legendIcon={{ name: 'ellipsis-horizontal', tone: 'accent' }}
          label={t('insights.points.spent')}
          value={spentPoints}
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
    </ChartCard>
  );
}

export function CertificatesCard({ overview: { days, certificateCount } }: { overview: Overview }) {
  const { t } = useTranslation();
  return (
    <ChartCard
      title={t('insights.certificateChart.title')}
      isEmpty={certificateCount === 0}
      emptyMessage={t('insights.certificateChart.empty')}
    >
      <DailyChart
        label={t('insights.certificateChart.chartLabel', { total: certificateCount })}
        dates={days.map((day) => day.date)}
        series={[{ variant: 'bars', tone: 'success', values: days.map((day) => day.certificateCount) }]}
      />
    </ChartCard>
  );
}
