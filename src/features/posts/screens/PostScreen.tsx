import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import type { Comment, Post } from '@/api/posts.api';
import { Header } from '@/components/layout/Header';
import { PagedList, type PagedListHandle } from '@/components/layout/PagedList';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { StaleDataBanner } from '@/components/states/StaleDataBanner';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Stack';
import { CommentMenu } from '@/features/moderation/components/CommentMenu';
import { ConfirmationPanel } from '@/features/reach/components/ConfirmationPanel';
import { useOpenedPostView } from '@/features/reach/post-views';
import type { ScreenProps } from '@/lib/screen-types';
import { useCurrentUser } from '@/stores/current-user';
import { spacing } from '@/theme/tokens';
import { CommentComposer } from '../components/CommentComposer';
import { CommentRow } from '../components/CommentRow';
import { CommentsError, NoComments } from '../components/CommentStates';
import { DeleteCommentButton } from '../components/DeleteCommentButton';
import { PostDetail } from '../components/PostDetail';
import { PostMenu } from '../components/PostMenu';
import { PostReactions } from '../components/PostReactions';
import { CommentsSkeleton, PostSkeleton } from '../components/PostSkeleton';
import { useComments, usePost } from '../queries';

export function PostScreen({ route }: ScreenProps<'Post'>) {
  const { postId, shouldAutoplay } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const postQuery = usePost(postId);
  useOpenedPostView(postQuery.data?.id);
  const commentsQuery = useComments(postId);
  const listRef = useRef<PagedListHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const [sentCommentId, setSentCommentId] = useState<string>();
  const listedSentCommentId = commentsQuery.data?.find(({ id }) => id === sentCommentId)?.id;

  useEffect(() => {
    if (listedSentCommentId) {
      listRef.current?.scrollToEnd();
    }
  }, [listedSentCommentId]);

  function renderComment(comment: Comment) {
    const Action = comment.userId === user.id ? DeleteCommentButton : CommentMenu;
    return <CommentRow comment={comment} action={<Action key={comment.id} comment={comment} />} />;
  }

  function renderPost(post: Post) {
    return (
      <Column gap="xs" style={styles.post}>
        <PostDetail
          post={post}
          knownTags={user.tags}
          shouldAutoplay={shouldAutoplay}
          menu={user.role !== 'member' && <PostMenu post={post} onRemoved={navigation.goBack} />}
        />
        {post.mustRead && <ConfirmationPanel postId={post.id} mustRead={post.mustRead} />}
        <PostReactions post={post} onComment={() => inputRef.current?.focus()} />
        <Divider />
      </Column>
    );
  }

  return (
    <QueryScreen title={t('posts.title')} query={postQuery} skeleton={<PostSkeleton />}>
      {(post) => (
        <Screen
          header={<Header title={t('posts.title')} />}
          footer={
            <CommentComposer
              postId={postId}
              areCommentsEnabled={post.areCommentsEnabled}
              inputRef={inputRef}
              onSent={setSentCommentId}
            />
          }
        >
          <PagedList
            ref={listRef}
            isKeyboardAware
            query={commentsQuery}
            otherQueries={[postQuery]}
            header={
              <>
                {/* The list shows this banner itself once it has comments. */}
                {!commentsQuery.data && (
                  <StaleDataBanner error={postQuery.error} savedAt={postQuery.dataUpdatedAt} />
                )}
                {renderPost(post)}
              </>
            }
            renderItem={renderComment}
            skeleton={<CommentsSkeleton />}
            renderError={(error) => <CommentsError error={error} onRetry={commentsQuery.refetch} />}
            empty={<NoComments post={post} />}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  post: { paddingBottom: spacing.xs },
});
