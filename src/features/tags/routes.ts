import type { AdminTag } from '@/api/tags.api';
import type { ScreenMap } from '@/lib/screen-types';
import { TagEditorScreen } from './screens/TagEditorScreen';

export type TagAdminRoutes = {
  TagEditor: { tag: AdminTag } | undefined;
};

export const tagAdminScreens: ScreenMap<TagAdminRoutes> = { TagEditor: TagEditorScreen };
