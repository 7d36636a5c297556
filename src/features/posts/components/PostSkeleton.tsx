import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/states/Skeleton';
import { Column } from '@/components/ui/Stack';
import { radii } from '@/theme/tokens';

export function PostSkeleton() {
  return (
    <Skeleton>
      <SkeletonRow />
      <SkeletonBlock height={220} radius={radii.card} />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
      <SkeletonBlock width={112} height={22} />
    </Skeleton>
  );
}

export function CommentsSkeleton() {
  return (
    <Skeleton>
      <Column gap="xl">
        {[0, 1, 2].map((index) => (
          <SkeletonRow key={index} avatarSize={32} />
        ))}
      </Column>
    </Skeleton>
  );
}
