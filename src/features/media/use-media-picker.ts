import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { checkOnline } from '@/api/use-api-mutation';
import { showToast } from '@/lib/toast';
import type { LocalFile } from '@/services/file-transfer';
import { useServices } from '@/services/services';

// The largest size that the server keeps.
const MAX_EDGE_PIXELS = 2_560;
// Android's photo picker throws for a limit above MediaStore.getPickImagesMaxLimit().
const MAX_SELECTION_COUNT = 100;

/** The number of picked files that are still being converted. Only one picker is open at a time. */
export const useConvertingFileCount = create(() => 0);

/** Converts to JPEG, since the picker returns HEIC files as they are, and scales a large photo down. */
async function convertImage({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const manipulation = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    manipulation.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await manipulation.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
  } finally {
    image.release();
    manipulation.release();
  }
}

/** Opens the photo library. Each function resolves to no files when the member cancels or is offline. */
export function useMediaPicker() {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();

  async function describeAsset(asset: ImagePickerAsset): Promise<LocalFile> {
    const isVideo = asset.type === 'video';
    const uri = isVideo ? asset.uri : await convertImage(asset);
    return {
      uri,
      fileName: asset.fileName ?? t(isVideo ? 'media.video' : 'media.photo'),
      mimeType: isVideo ? (asset.mimeType ?? 'video/mp4') : 'image/jpeg',
      sizeBytes: await fileTransfer.getFileSize(uri),
    };
  }

  async function pickFiles(options: ImagePickerOptions): Promise<LocalFile[]> {
    const files: LocalFile[] = [];
    if (!checkOnline()) {
      return files;
    }
    try {
      const { assets } = await launchImageLibraryAsync({ shouldDownloadFromNetwork: true, ...options });
      const pickedAssets = assets?.slice(0, options.selectionLimit) ?? [];
      useConvertingFileCount.setState(pickedAssets.length);
      // One at a time, because each conversion holds a decoded photo in memory.
      for (const asset of pickedAssets) {
        files.push(await describeAsset(asset));
      }
    } catch {
      showToast('error', t('media.pickFailed'));
    }
    useConvertingFileCount.setState(0);
    return files;
  }

  return {
    pickImages: (maxCount: number) =>
      pickFiles({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
        orderedSelection: true,
      }),
    pickSquareImage: () => pickFiles({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] }),
    // Without an export preset an iPhone returns HEVC, which many Android phones cannot play.
    pickVideo: () => pickFiles({ mediaTypes: 'videos', videoExportPreset: VideoExportPreset.H264_1280x720 }),
  };
}
