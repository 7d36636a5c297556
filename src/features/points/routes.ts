import type { ScreenMap } from '@/lib/screen-types';
import { PointAdjustmentScreen } from './screens/PointAdjustmentScreen';
import { PointHistoryScreen } from './screens/PointHistoryScreen';

export type PointRoutes = {
  PointHistory: undefined;
};

export const pointScreens: ScreenMap<PointRoutes> = {
  PointHistory: PointHistoryScreen,
};

export type PointAdminRoutes = {
  PointAdjustment: { userId: string };
};

export const pointAdminScreens: ScreenMap<PointAdminRoutes> = {
  PointAdjustment: PointAdjustmentScreen,
};
