import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Media } from '@/api/media.api';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { useUploads, type Uploads } from '@/features/media/use-uploads';

/** One file of a draft. It reaches the draft once uploaded, and leaving the screen before that asks first. */
export function useDraftUpload(media: Media | null, onChange: (media: Media | null) => void): Uploads {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uploads = useUploads(media ? [media] : []);
  const uploadedMedia = uploads.media[0] ?? null;

  const reportMedia = useEffectEvent((newMedia: Media | null) => {
    if (newMedia?.fileId !== media?.fileId) {
      onChange(newMedia);
    }
  });
  useEffect(() => reportMedia(uploadedMedia), [uploadedMedia]);

  usePreventRemove(uploads.items.length > uploads.media.length, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('courseAdmin.builder.stopUploadTitle'),
      message: t('courseAdmin.builder.stopUploadMessage'),
      confirmLabel: t('courseAdmin.builder.stopUpload'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  return uploads;
}
