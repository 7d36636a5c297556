import type { ImageMedia } from '@/components/media/MediaImage';
import type { ScreenMap } from '@/lib/screen-types';
import { ImageViewerScreen } from './screens/ImageViewerScreen';

export type MediaRoutes = {
  ImageViewer: { images: ImageMedia[]; initialIndex?: number };
};

export const mediaScreens: ScreenMap<MediaRoutes> = { ImageViewer: ImageViewerScreen };
