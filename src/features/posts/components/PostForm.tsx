import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import type { Post, PostStatus } from '@/api/posts.api';
import { FormTextField } from '@/components/forms/FormTextField';
import { Header, HeaderButton } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { AudienceField } from '@/features/content/components/AudienceField';
import { ComposerSwitch } from '@/features/content/components/ComposerSwitch';
import { NotifySwitch } from '@/features/content/components/NotifySwitch';
import { CommentsSwitch } from '@/features/moderation/components/CommentsSwitch';
import { AskAgainSheet } from '@/features/reach/components/AskAgainSheet';
import { PostOptionFields } from '@/features/reach/components/PostOptionFields';
import { usePostForm } from '../use-post-form';
import { AttachmentField } from './AttachmentField';

export function PostForm({ post }: { post?: Post }) {
  const { t } = useTranslation();
  const {
    form,
    uploads,
    hasAttachment,
    isTitleRequired,
    isScheduled,
    askAgainSheet,
    submitForm,
    isSavingAs,
    openPreview,
    isDeleting,
    confirmAndDelete,
  } = usePostForm(post);
  const { control } = form;

  function renderSaveButton(label: string, variant: 'primary' | 'secondary', status?: PostStatus) {
    return (
      <Button
        isFlexible
        variant={variant}
        label={label}
        isLoading={isSavingAs(status)}
        onPress={() => submitForm(status)}
      />
    );
  }

  const footersByStatus = {
    draft: (
      <>
        {renderSaveButton(t('content.saveDraft'), 'secondary', 'draft')}
        {renderSaveButton(
          t(isScheduled ? 'reach.schedule.action' : 'content.publish'),
          'primary',
          'published',
        )}
      </>
    ),
    published: renderSaveButton(t('common.saveChanges'), 'primary'),
    archived: (
      <>
        {renderSaveButton(t('common.saveChanges'), 'secondary')}
        {renderSaveButton(t('posts.admin.restore'), 'primary', 'published')}
      </>
    ),
  };

  return (
    <Screen
      header={
        <Header title={t(post ? 'posts.admin.editPost' : 'posts.admin.newPost')}>
          <HeaderButton icon="eye-outline" label={t('posts.editor.preview')} onPress={openPreview} />
        </Header>
      }
      footer={<Row align="stretch">{footersByStatus[post?.status ?? 'draft']}</Row>}
    >
      <ScrollContent gap="lg">
        {!post && <ComposerSwitch kind="post" />}
        <FormTextField
          isOptional={!isTitleRequired}
          control={control}
          name="title"
          label={t('posts.editor.title')}
          placeholder={t('posts.editor.titlePlaceholder')}
          characterLimit={LIMITS.titleLength}
        />
        <FormTextField
          isOptional={hasAttachment}
          multiline
          control={control}
          name="body"
          label={t('posts.editor.message')}
          placeholder={t('posts.editor.messagePlaceholder')}
          characterLimit={LIMITS.postBodyLength}
        />
        <AttachmentField form={form} uploads={uploads} />
        <Controller
          control={control}
          name="audience"
          render={({ field }) => <AudienceField value={field.value} onChange={field.onChange} />}
        />
        <PostOptionFields
          control={control}
          isSchedulable={!post || (post.status === 'draft' && !post.publishedAt)}
        />
        {!post?.publishedAt && (
          <Controller
            control={control}
            name="shouldNotify"
            render={({ field }) => <NotifySwitch value={field.value} onChange={field.onChange} />}
          />
        )}
        <Controller
          control={control}
          name="areCommentsEnabled"
          render={({ field }) => <CommentsSwitch value={field.value} onChange={field.onChange} />}
        />
        {post && (
          <Row align="stretch" isStackedForLargeText>
            {post.status === 'published' &&
              renderSaveButton(t('posts.admin.archive'), 'secondary', 'archived')}
            <Button
              isFlexible
              variant="danger"
              label={t('common.delete')}
              isLoading={isDeleting}
              onPress={confirmAndDelete}
            />
          </Row>
        )}
      </ScrollContent>
      <AskAgainSheet {...askAgainSheet} />
    </Screen>
  );
}
