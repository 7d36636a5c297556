import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { sizes, spacing } from '@/theme/tokens';

export function RafflesSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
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
