import type { FileItemFilter, FileItemKind } from '@/api/files.api';
import type { ScreenMap } from '@/lib/screen-types';
import { DownloadsScreen } from './screens/DownloadsScreen';
import { FileDirectoriesScreen } from './screens/FileDirectoriesScreen';
import { FileEditorScreen } from './screens/FileEditorScreen';
import { FileItemsScreen } from './screens/FileItemsScreen';
import { GalleryScreen } from './screens/GalleryScreen';

export type FileRoutes = {
  FileDirectories: undefined;
  FileItems: FileItemFilter;
  Gallery: { fileItemId: string };
  Downloads: undefined;
};

export const fileScreens: ScreenMap<FileRoutes> = {
  FileDirectories: FileDirectoriesScreen,
  FileItems: FileItemsScreen,
  Gallery: GalleryScreen,
  Downloads: DownloadsScreen,
};

export type FileAdminRoutes = {
  /** Without parameters, it adds documents. */
  FileEditor: { fileItemId: string } | { kind: FileItemKind; directoryName?: string } | undefined;
};

export const fileAdminScreens: ScreenMap<FileAdminRoutes> = {
  FileEditor: FileEditorScreen,
};
