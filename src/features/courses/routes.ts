import type { ScreenMap } from '@/lib/screen-types';
import { CertificateScreen } from './screens/CertificateScreen';
import { CourseCompletedScreen } from './screens/CourseCompletedScreen';
import { CourseScreen } from './screens/CourseScreen';
import { LessonScreen } from './screens/LessonScreen';
import { PerformanceScreen } from './screens/PerformanceScreen';
import { QuizScreen } from './screens/QuizScreen';

export type CourseRoutes = {
  Course: { courseId: string };
  Lesson: { courseId: string; lessonId: string };
  Quiz: { courseId: string; quizId: string };
  CourseCompleted: { courseId: string; earnedPoints: number };
  Certificate: { certificateId: string };
  Performance: undefined;
};

export const courseScreens: ScreenMap<CourseRoutes> = {
  Course: CourseScreen,
  Lesson: LessonScreen,
  Quiz: QuizScreen,
  CourseCompleted: CourseCompletedScreen,
  Certificate: CertificateScreen,
  Performance: PerformanceScreen,
};
