import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Notice } from '@/components/ui/Notice';
import { useTags } from '@/features/tags/queries';
import type { ScreenProps } from '@/lib/screen-types';
import { PostDetail } from '../components/PostDetail';

export function PostPreviewScreen({ route }: ScreenProps<'PostPreview'>) {
  const { t } = useTranslation();
  const { data: tags } = useTags();
  return (
    <Screen header={<Header title={t('posts.editor.preview')} />}>
      <ScrollContent gap="lg">
        <Notice icon="eye" message={t('posts.editor.previewNotice')} />
        <PostDetail post={route.params.post} knownTags={tags} />
      </ScrollContent>
    </Screen>
  );
}
