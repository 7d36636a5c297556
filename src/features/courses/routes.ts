import type { ScreenMap } from '@/lib/screen-types';
import { CourseScreen } from './screens/CourseScreen';
import { PerformanceScreen } from './screens/PerformanceScreen';

export type CourseRoutes = {
  Course: { courseId: string };
  Performance: undefined;
};

export const courseScreens: ScreenMap<CourseRoutes> = {
  Course: CourseScreen,
  Performance: PerformanceScreen,
};
