import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import type { LinkCard } from '@/api/posts.api';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormTextField } from '@/components/forms/FormTextField';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PictureField } from '@/features/media/components/PictureField';
import { UploadGrid } from '@/features/media/components/UploadGrid';
import { useMediaPicker } from '@/features/media/use-media-picker';
import { isVideoUpload, type Uploads } from '@/features/media/use-uploads';
import { formatHostname } from '../links';
import type { PostFormValues } from '../use-post-form';
import { LinkForm } from './LinkForm';

export interface AttachmentFieldProps {
  form: UseFormReturn<PostFormValues>;
  uploads: Uploads;
}

function LinkCardEditor({ form, uploads, url, hint }: AttachmentFieldProps & { url: string; hint?: string }) {
  const { t } = useTranslation();

  function removeLink() {
    form.setValue('linkUrl', '', { shouldDirty: true });
    form.setValue('linkTitle', '', { shouldDirty: true, shouldValidate: true });
    uploads.items.forEach(({ key }) => uploads.removeItem(key));
  }

  return (
    <Card>
      <Row>
        <IconCircle name="link" />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={1}>
            {formatHostname(url)}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {url}
          </Text>
        </Column>
        <IconButton icon="close" label={t('posts.editor.removeLink')} onPress={removeLink} />
      </Row>
      <PictureField addLabel={t('media.addPicture')} uploads={uploads} />
      <FormTextField
        isOptional
        control={form.control}
        name="linkTitle"
        label={t('posts.editor.linkTitle')}
        hint={hint}
        characterLimit={LIMITS.titleLength}
      />
    </Card>
  );
}

function MediaEditor({ uploads, onAddLink }: { uploads: Uploads; onAddLink: () => void }) {
  const { t } = useTranslation();
  const { pickImages, pickVideo } = useMediaPicker();
  const count = uploads.items.length;
  const limit = LIMITS.carouselImageCount;

  if (uploads.items.some(isVideoUpload)) {
    return <PictureField kind="video" addLabel={t('posts.editor.addVideo')} uploads={uploads} />;
  }
  return (
    <FieldFrame hint={count > 1 ? t('posts.editor.photoCount', { count, limit }) : undefined}>
      <UploadGrid
        uploads={uploads}
        addActions={[
          count < limit && {
            icon: count === 0 ? 'images-outline' : 'add',
            label: t('posts.editor.addPhotos'),
            onPress: async () => uploads.addFiles(await pickImages(limit - count)),
          },
          count === 0 && {
            icon: 'videocam-outline',
            label: t('posts.editor.addVideo'),
            onPress: async () => uploads.addFiles(await pickVideo()),
          },
          count === 0 && { icon: 'link-outline', label: t('posts.editor.addLink'), onPress: onAddLink },
        ]}
      />
    </FieldFrame>
  );
}

/** A post has photos, one video or one link. */
export function AttachmentField({ form, uploads }: AttachmentFieldProps) {
  const { t } = useTranslation();
  const linkUrl = useWatch({ control: form.control, name: 'linkUrl' });
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const [isLinkUnreadable, setIsLinkUnreadable] = useState(false);

  function addLink(url: string, { title, image }: LinkCard) {
    form.setValue('linkUrl', url, { shouldDirty: true });
    form.setValue('linkTitle', title ?? '', { shouldDirty: true });
    if (image) {
      uploads.addMedia(image);
    }
    setIsLinkUnreadable(!title && !image);
    setIsLinkSheetOpen(false);
  }

  return (
    <>
      {linkUrl ? (
        <LinkCardEditor
          form={form}
          uploads={uploads}
          url={linkUrl}
          hint={isLinkUnreadable ? t('posts.editor.linkUnreadable') : undefined}
        />
      ) : (
        <MediaEditor uploads={uploads} onAddLink={() => setIsLinkSheetOpen(true)} />
      )}
      <Sheet
        isOpen={isLinkSheetOpen}
        title={t('posts.editor.linkSheetTitle')}
        onClose={() => setIsLinkSheetOpen(false)}
      >
        <LinkForm onAdd={addLink} />
      </Sheet>
    </>
  );
}
