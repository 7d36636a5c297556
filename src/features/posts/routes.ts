import type { ScreenMap } from '@/lib/screen-types';
import { PostEditorScreen } from './screens/PostEditorScreen';
import { PostScreen } from './screens/PostScreen';

export type PostRoutes = {
  Post: { postId: string };
};

export const postScreens: ScreenMap<PostRoutes> = {
  Post: PostScreen,
};

export type PostAdminRoutes = {
  PostEditor: { postId: string } | undefined;
};

export const postAdminScreens: ScreenMap<PostAdminRoutes> = {
  PostEditor: PostEditorScreen,
};
