import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/tokens';

const SIZE = 184;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ScoreRing({ score, tone }: { score: number; tone: Tone }) {
  const { t } = useTranslation();
  const colors = useColors();
  const ring = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <Column accessible align="center" justify="center" gap="none" style={styles.frame}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.track} />
        {score > 0 && (
          <Circle
            {...ring}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {t('courses.quiz.score')}
      </Text>
      <Text variant="figure" allowFontScaling={false} style={styles.score}>
        {t('common.percent', { value: score })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE },
  score: { fontSize: 42, lineHeight: 50 },
});
