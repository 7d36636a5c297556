import type { ScreenMap } from '@/lib/screen-types';
import { PollEditorScreen } from './screens/PollEditorScreen';
import { PollScreen } from './screens/PollScreen';

export type PollRoutes = {
  Poll: { pollId: string };
};

export const pollScreens: ScreenMap<PollRoutes> = {
  Poll: PollScreen,
};

export type PollAdminRoutes = {
  PollEditor: { pollId: string } | undefined;
};

export const pollAdminScreens: ScreenMap<PollAdminRoutes> = {
  PollEditor: PollEditorScreen,
};
