import type { QueueStatus, RedemptionResult } from '@/api/rewards.api';
import type { ScreenMap } from '@/lib/screen-types';
import { RedeemedScreen } from './screens/RedeemedScreen';
import { RedemptionsScreen } from './screens/RedemptionsScreen';
import { StoreItemEditorScreen } from './screens/StoreItemEditorScreen';
import { StoreItemScreen } from './screens/StoreItemScreen';

export type RewardRoutes = {
  StoreItem: { itemId: string };
  Redeemed: { redemption: RedemptionResult };
  Redemptions: undefined;
};

export const rewardScreens: ScreenMap<RewardRoutes> = {
  StoreItem: StoreItemScreen,
  Redeemed: RedeemedScreen,
  Redemptions: RedemptionsScreen,
};

export type RewardSectionRoutes = {
  AdminRedemptions: { status: QueueStatus } | undefined;
};

export type RewardAdminRoutes = {
  StoreItemEditor: { itemId: string } | undefined;
};

export const rewardAdminScreens: ScreenMap<RewardAdminRoutes> = {
  StoreItemEditor: StoreItemEditorScreen,
};
