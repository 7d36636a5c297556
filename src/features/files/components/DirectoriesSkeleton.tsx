import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { radii } from '@/theme/tokens';

export function DirectoriesSkeleton() {
  const column = (
    <Column isFlexible>
      <SkeletonBlock height={116} radius={radii.card} />
      <SkeletonBlock height={116} radius={radii.card} />
    </Column>
  );
  return (
    <Skeleton>
      <Row>
        {column}
        {column}
      </Row>
    </Skeleton>
  );
}
