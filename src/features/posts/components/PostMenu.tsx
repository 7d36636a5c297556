import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/posts.api';
import { ActionMenu } from '@/components/ui/ActionSheet';
import { confirmAudience } from '@/features/content/audience';
import { useDeletePost, useSavePost } from '../admin-queries';
import { confirmArchiving, confirmPostDeletion } from '../confirmations';
import { getPostLabel } from '../post-content';

export interface PostMenuProps {
  post: Post;
  /** Called once the post is archived or deleted. */
  onRemoved?: () => void;
}

/** An admin's actions on a post. In a list it must be keyed by the post's id. */
export function PostMenu({ post, onRemoved }: PostMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savePost = useSavePost(post.id);
  const deletePost = useDeletePost();

  async function handleArchive() {
    if (await confirmArchiving()) {
      savePost.submitRequest({ status: 'archived' }, { onSuccess: onRemoved });
    }
  }

  async function handleRestore() {
    if (await confirmAudience(post)) {
      savePost.submitRequest({ status: 'published' });
    }
  }

  async function handleDelete() {
    if (await confirmPostDeletion()) {
      deletePost.submitRequest(post.id, { onSuccess: onRemoved });
    }
  }

  return (
    <ActionMenu
      label={t('posts.admin.actions', { name: getPostLabel(post) })}
      actions={[
        {
          icon: 'create-outline',
          label: t('posts.admin.editPost'),
          onPress: () => navigation.navigate('PostEditor', { postId: post.id }),
        },
        post.publishedAt !== null && {
          icon: 'chatbubbles-outline',
          label: t('moderation.comments.manage'),
          onPress: () => navigation.navigate('AdminComments', { postId: post.id }),
        },
        post.publishedAt !== null && {
          icon: 'stats-chart-outline',
          label: t('reach.report.open'),
          onPress: () => navigation.navigate('PostReach', { postId: post.id }),
        },
        post.pinnedUntil !== null && {
          icon: 'pin-outline',
          label: t('reach.pin.unpin'),
          onPress: () => savePost.submitRequest({ pinnedUntil: null }),
        },
        post.status === 'published' && {
          icon: 'archive-outline',
          label: t('posts.admin.archive'),
          onPress: handleArchive,
        },
        post.status === 'archived' && {
          icon: 'arrow-undo-outline',
          label: t('posts.admin.restore'),
          onPress: handleRestore,
        },
        { icon: 'trash-outline', tone: 'danger', label: t('common.delete'), onPress: handleDelete },
      ]}
    />
  );
}
