import type { ScreenMap } from '@/lib/screen-types';
import { RedemptionsScreen } from './screens/RedemptionsScreen';
import { StoreItemEditorScreen } from './screens/StoreItemEditorScreen';

export type RewardRoutes = {
  Redemptions: undefined;
};

export const rewardScreens: ScreenMap<RewardRoutes> = {
  Redemptions: RedemptionsScreen,
};

export type RewardAdminRoutes = {
  StoreItemEditor: { itemId: string } | undefined;
};

export const rewardAdminScreens: ScreenMap<RewardAdminRoutes> = {
  StoreItemEditor: StoreItemEditorScreen,
};
