import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Comment } from '@/api/posts.api';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CommentRow } from '@/features/posts/components/CommentRow';
import { getPostLabel } from '@/features/posts/post-content';
import type { ScreenProps } from '@/lib/screen-types';
import { spacing } from '@/theme/tokens';
import {
  useAdminComments,
  useModeratedPost,
  useRemoveComment,
  useSetCommentsEnabled,
} from '../admin-queries';
import { CommentsSwitch } from '../components/CommentsSwitch';

function RemoveCommentButton({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const { confirmAndRemove, isRemoving } = useRemoveComment(comment);
  return (
    <IconButton
      icon="trash-outline"
      tone="muted"
      label={t('moderation.removal.label', { name: comment.author.name })}
      isDisabled={isRemoving}
      onPress={confirmAndRemove}
    />
  );
}

/** Every comment of a post, also of one that is not in the admin's own feed. */
export function AdminCommentsScreen({ route }: ScreenProps<'AdminComments'>) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const postQuery = useModeratedPost(postId);
  const commentsQuery = useAdminComments(postId);
  const setCommentsEnabled = useSetCommentsEnabled(postId);
  const pendingValue = setCommentsEnabled.isPending ? setCommentsEnabled.variables : undefined;
  const title = t('moderation.comments.title');

  return (
    <QueryScreen title={title} query={postQuery}>
      {(post) => (
        <Screen header={<Header title={title} />}>
          <PagedList
            isGrouped
            query={commentsQuery}
            otherQueries={[postQuery]}
            header={
              <Column>
                <Text role="heading" variant="section" numberOfLines={3}>
                  {getPostLabel(post)}
                </Text>
                <CommentsSwitch
                  value={pendingValue ?? post.areCommentsEnabled}
                  onChange={(value) => setCommentsEnabled.submitRequest(value)}
                />
              </Column>
            }
            renderItem={(comment) => (
              <View style={styles.row}>
                <CommentRow
                  comment={comment}
                  action={<RemoveCommentButton key={comment.id} comment={comment} />}
                />
              </View>
            )}
            empty={{
              icon: 'chatbubbles',
              title: t('moderation.comments.emptyTitle'),
              message: t('moderation.comments.emptyMessage'),
            }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
