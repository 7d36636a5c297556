import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { radii, sizes } from '@/theme/tokens';

export function FiguresSkeleton() {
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

export function OverviewSkeleton() {
  return (
    <>
      <SkeletonBlock height={sizes.touchTarget} />
      <FiguresSkeleton />
      <RowsSkeleton rowCount={3} />
    </>
  );
}
