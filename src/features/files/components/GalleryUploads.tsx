import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { UploadGrid } from '@/features/media/components/UploadGrid';
import { useMediaPicker } from '@/features/media/use-media-picker';
import type { Uploads } from '@/features/media/use-uploads';

export function GalleryUploads({ uploads, error }: { uploads: Uploads; error?: string }) {
  const { t } = useTranslation();
  const { pickImages } = useMediaPicker();
  const remainingCount = LIMITS.galleryImageCount - uploads.items.length;
  return (
    <FieldFrame
      label={t('files.photos')}
      error={error}
      counter={t('forms.characterCount', { length: uploads.items.length, limit: LIMITS.galleryImageCount })}
    >
      <UploadGrid
        uploads={uploads}
        addActions={[
          remainingCount > 0 && {
            icon: 'images-outline',
            label: t('files.addPhotos'),
            onPress: async () => uploads.addFiles(await pickImages(remainingCount)),
          },
        ]}
      />
    </FieldFrame>
  );
}
