import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import { radii } from '@/theme/tokens';

export function PollsSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width={56} height={22} />
          <SkeletonBlock width="75%" height={16} />
          <SkeletonBlock height={44} radius={radii.control} />
          <SkeletonBlock height={44} radius={radii.control} />
          <SkeletonBlock height={44} radius={radii.control} />
        </Card>
      ))}
    </Skeleton>
  );
}
