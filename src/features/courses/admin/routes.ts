import type { ScreenMap } from '@/lib/screen-types';
import { CourseBuilderScreen } from './screens/CourseBuilderScreen';

export type CourseAdminRoutes = {
  CourseBuilder: { courseId: string } | undefined;
};

export const courseAdminScreens: ScreenMap<CourseAdminRoutes> = {
  CourseBuilder: CourseBuilderScreen,
};
