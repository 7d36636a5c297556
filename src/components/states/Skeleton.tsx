import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { useColors } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

const PULSE_DURATION_MS = 900;

export interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height = 12, radius = radii.pill }: SkeletonBlockProps) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useColors().track }} />;
}

/** Pulses the blocks inside it and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRow({ avatarSize = 40 }: { avatarSize?: number }) {
  return (
    <Row>
      <SkeletonBlock width={avatarSize} height={avatarSize} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="35%" height={10} />
      </Column>
    </Row>
  );
}

export function FormSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="25%" height={10} />
          <SkeletonBlock height={44} radius={radii.control} />
        </Column>
      ))}
      <SkeletonBlock height={132} radius={radii.card} />
    </Skeleton>
  );
}

export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
            <SkeletonRow />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

export function CardsSkeleton({
  cardCount = 2,
  pictureHeight = 170,
}: {
  cardCount?: number;
  pictureHeight?: number;
}) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonRow />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
          {pictureHeight > 0 && <SkeletonBlock height={pictureHeight} radius={radii.control} />}
        </Card>
      ))}
    </Skeleton>
  );
}
