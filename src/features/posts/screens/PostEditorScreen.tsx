import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { FormSkeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/lib/screen-types';
import { useAdminPost } from '../admin-queries';
import { PostForm } from '../components/PostForm';

function ExistingPostEditor({ postId }: { postId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('posts.admin.editPost')} query={useAdminPost(postId)} skeleton={<FormSkeleton />}>
      {(post) => <PostForm post={post} />}
    </QueryScreen>
  );
}

export function PostEditorScreen({ route }: ScreenProps<'PostEditor'>) {
  return route.params ? <ExistingPostEditor postId={route.params.postId} /> : <PostForm />;
}
