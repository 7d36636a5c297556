import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { radii } from '@/theme/tokens';

export function OverviewSkeleton() {
  return (
    <Skeleton>
      <Row>
        <Column isFlexible>
          <SkeletonBlock height={128} radius={radii.card} />
        </Column>
        <Column isFlexible>
          <SkeletonBlock height={128} radius={radii.card} />
        </Column>
      </Row>
      <SkeletonBlock height={170} radius={radii.card} />
    </Skeleton>
  );
}
