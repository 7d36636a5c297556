import type { ScreenMap } from '@/lib/screen-types';
import type { PostContent } from './post-content';
import { PostEditorScreen } from './screens/PostEditorScreen';
import { PostPreviewScreen } from './screens/PostPreviewScreen';
import { PostScreen } from './screens/PostScreen';

export type PostRoutes = {
  Post: { postId: string; shouldAutoplay?: boolean };
};

export const postScreens: ScreenMap<PostRoutes> = {
  Post: PostScreen,
};

export type PostAdminRoutes = {
  PostEditor: { postId: string } | undefined;
  PostPreview: { post: PostContent };
};

export const postAdminScreens: ScreenMap<PostAdminRoutes> = {
  PostEditor: PostEditorScreen,
  PostPreview: PostPreviewScreen,
};
