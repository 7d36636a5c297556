import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { radii } from '@/theme/tokens';

function AuthorBlocks({ avatarSize }: { avatarSize: number }) {
  return (
    <Row>
      <SkeletonBlock width={avatarSize} height={avatarSize} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="70%" height={10} />
      </Column>
    </Row>
  );
}

export function PostSkeleton() {
  return (
    <Skeleton>
      <AuthorBlocks avatarSize={40} />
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
          <AuthorBlocks key={index} avatarSize={32} />
        ))}
      </Column>
    </Skeleton>
  );
}
