import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { spacing } from '@/theme/tokens';

/** The shape of a member's page: `MemberHero`, then rows of details. */
export function MemberSkeleton() {
  return (
    <>
      <Skeleton>
        <Card>
          <Column align="center" style={{ paddingTop: spacing.xl, paddingBottom: spacing.sm }}>
            <SkeletonBlock width={88} height={88} />
            <SkeletonBlock width="45%" height={20} />
            <SkeletonBlock width="32%" />
          </Column>
        </Card>
      </Skeleton>
      <RowsSkeleton rowCount={4} />
    </>
  );
}
