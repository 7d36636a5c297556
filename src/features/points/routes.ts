import type { PointRule } from '@/api/points.api';
import type { ScreenMap } from '@/lib/screen-types';
import { EarnPointsScreen } from './screens/EarnPointsScreen';
import { PointAdjustmentScreen } from './screens/PointAdjustmentScreen';
import { PointHistoryScreen } from './screens/PointHistoryScreen';
import { PointRuleEditorScreen } from './screens/PointRuleEditorScreen';

export type PointRoutes = {
  PointHistory: undefined;
  EarnPoints: undefined;
};

export const pointScreens: ScreenMap<PointRoutes> = {
  PointHistory: PointHistoryScreen,
  EarnPoints: EarnPointsScreen,
};

export type PointAdminRoutes = {
  PointAdjustment: { userId: string };
  PointRuleEditor: { rule: PointRule };
};

export const pointAdminScreens: ScreenMap<PointAdminRoutes> = {
  PointAdjustment: PointAdjustmentScreen,
  PointRuleEditor: PointRuleEditorScreen,
};
