import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Polygon, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateParts, formatNumber } from '@/lib/format';
import { applyOpacity, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, fontFamilies, spacing } from '@/theme/tokens';
import { calculateAxisRange } from '../figures';

const HEIGHT = 132;
const VERTICAL_PADDING = 8;
const LABEL_FONT_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 7;
const MAX_BAR_WIDTH = 22;

export interface ChartSeries {
  /** One per date. */
  values: number[];
  tone: Tone;
  variant: 'area' | 'dashedLine' | 'bars';
}

export interface DailyChartProps {
  dates: string[];
  series: ChartSeries[];
  /** Replaces the picture for screen readers. */
  label: string;
}

export function DailyChart({ dates, series, label }: DailyChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { min, max } = calculateAxisRange(series.flatMap(({ values }) => values));
  const gridValues = [min, (min + max) / 2, max];
  const axisWidth =
    Math.max(...gridValues.map((value) => formatNumber(value).length)) * LABEL_CHARACTER_WIDTH + spacing.sm;
  const dayWidth = Math.max(0, width - axisWidth) / dates.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, dayWidth * 0.65);
  const getX = (index: number) => axisWidth + (index + 0.5) * dayWidth;
  const getY = (value: number) =>
    VERTICAL_PADDING + ((max - value) / (max - min)) * (HEIGHT - 2 * VERTICAL_PADDING);
  const labelledIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];

  function renderGridLine(value: number) {
    return (
      <G key={value}>
        <Line x1={axisWidth} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
        <SvgText
          x={axisWidth - spacing.sm}
          y={getY(value) + 4}
          textAnchor="end"
          fontSize={LABEL_FONT_SIZE}
          fontFamily={fontFamilies.regular}
          fill={colors.muted}
        >
          {formatNumber(value)}
        </SvgText>
      </G>
    );
  }

  function renderLine({ values, tone, variant }: ChartSeries) {
    const points = values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
    const outline = `${getX(0)},${getY(0)} ${points} ${getX(values.length - 1)},${getY(0)}`;
    return (
      <G key={tone}>
        {variant === 'area' && <Polygon points={outline} fill={applyOpacity(colors[tone])} />}
        <Polyline
          points={points}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeDasharray={variant === 'dashedLine' ? [5, 4] : undefined}
        />
      </G>
    );
  }

  function renderBars({ values, tone }: ChartSeries) {
    return (
      <G key={tone} fill={colors[tone]}>
        {values.map((value, index) => (
          <Rect
            key={dates[index]}
            x={getX(index) - barWidth / 2}
            y={Math.min(getY(value), getY(0))}
            width={barWidth}
            height={Math.abs(getY(value) - getY(0))}
            rx={barWidth / 4}
          />
        ))}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {width > 0 && (
          <G>
            {gridValues.map(renderGridLine)}
            {series.map((item) => (item.variant === 'bars' ? renderBars(item) : renderLine(item)))}
          </G>
        )}
      </Svg>
      <Row justify="space-between" style={{ paddingLeft: axisWidth }}>
        {labelledIndexes.map((index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.date}
          >
            {formatDateParts(dates[index], { day: 'numeric', month: 'short' })}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ date: { flexShrink: 1, fontSize: LABEL_FONT_SIZE } });
