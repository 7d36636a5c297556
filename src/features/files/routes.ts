import type { ScreenMap } from '@/lib/screen-types';
import { FileEditorScreen } from './screens/FileEditorScreen';
import { GalleryScreen } from './screens/GalleryScreen';

export type FileRoutes = {
  Gallery: { fileItemId: string };
};

export const fileScreens: ScreenMap<FileRoutes> = {
  Gallery: GalleryScreen,
};

export type FileAdminRoutes = {
  FileEditor: { fileItemId: string } | undefined;
};

export const fileAdminScreens: ScreenMap<FileAdminRoutes> = {
  FileEditor: FileEditorScreen,
};
