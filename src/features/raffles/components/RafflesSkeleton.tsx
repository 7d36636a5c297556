import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { radii, sizes, spacing } from '@/theme/tokens';

export function RafflesSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index} isFlush>
          <SkeletonBlock height={160} radius={0} />
          <Column style={{ padding: spacing.lg }}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="80%" height={10} />
            <SkeletonBlock height={sizes.button} />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

export function RaffleDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={220} radius={radii.card} />
      <SkeletonBlock width="60%" height={22} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={128} radius={radii.card} />
      <SkeletonBlock height={160} radius={radii.card} />
    </Skeleton>
  );
}
