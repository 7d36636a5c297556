import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { PollOption } from '@/api/polls.api';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { createThemedStyles } from '@/theme/theme';
import { MOTION_DURATION_MS, radii, spacing } from '@/theme/tokens';
import { formatVoteCount } from '../format';

interface ResultBarProps {
  option: PollOption;
  isChosen: boolean;
  isHighlighted: boolean;
  isCountShown?: boolean;
}

function ResultBar({ option, isChosen, isHighlighted, isCountShown }: ResultBarProps) {
  const { label, percent = 0, votes = 0 } = option;
  const { t } = useTranslation();
  const styles = useStyles();
  const shownPercent = useSharedValue(0);
  const fillWidth = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));
  useEffect(
    () => shownPercent.set(withTiming(percent, { duration: MOTION_DURATION_MS })),
    [percent, shownPercent],
  );

  return (
    <View
      accessible
      role="listitem"
      aria-label={t(isChosen ? 'polls.chosenResult' : 'polls.result', {
        label,
        percent,
        votes: formatVoteCount(votes),
      })}
      style={styles.bar}
    >
      <Animated.View style={[styles.fill, isHighlighted && styles.highlightedFill, fillWidth]} />
      <Row style={styles.content}>
        <Row gap="sm" isFlexible>
          <Text tone={isHighlighted ? 'text' : 'secondary'} style={styles.label}>
            {label}
          </Text>
          {isChosen && <Icon name="checkmark-circle" size={18} tone="accent" />}
        </Row>
        {isCountShown && (
          <Text variant="caption" tone="secondary">
            {formatNumber(votes)}
          </Text>
        )}
        <Text variant="label" tone={isHighlighted ? 'text' : 'secondary'} style={styles.percent}>
          {t('common.percent', { value: percent })}
        </Text>
      </Row>
    </View>
  );
}

export interface PollResultsProps {
  options: PollOption[];
  /** The member's choice is highlighted. Without one, the leading options are. */
  votedOptionId?: string | null;
  /** Adds each option's number of votes to its percentage. */
  areCountsShown?: boolean;
}

export function PollResults({ options, votedOptionId, areCountsShown }: PollResultsProps) {
  const leadingVoteCount = Math.max(1, ...options.map(({ votes = 0 }) => votes));
  return (
    <Column role="list" gap="sm">
      {options.map((option) => (
        <ResultBar
          key={option.id}
          option={option}
          isChosen={option.id === votedOptionId}
          isHighlighted={votedOptionId ? option.id === votedOptionId : option.votes === leadingVoteCount}
          isCountShown={areCountsShown}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { overflow: 'hidden', borderRadius: radii.control, borderWidth: 1, borderColor: colors.border },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.track },
  highlightedFill: { backgroundColor: colors.selection },
  content: { minHeight: 44, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
  percent: { minWidth: 38, textAlign: 'right' },
}));
