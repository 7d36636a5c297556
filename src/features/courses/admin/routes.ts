import type { ScreenMap } from '@/lib/screen-types';
import type { ModuleAddress } from './draft/open-drafts';
import type { DraftSource } from './queries';
import { CertificateLookupScreen } from './screens/CertificateLookupScreen';
import { CourseBuilderScreen } from './screens/CourseBuilderScreen';
import { CoursePreviewScreen } from './screens/CoursePreviewScreen';
import { CourseReportScreen } from './screens/CourseReportScreen';
import { LessonEditorScreen } from './screens/LessonEditorScreen';
import { QuestionEditorScreen } from './screens/QuestionEditorScreen';
import { QuizEditorScreen } from './screens/QuizEditorScreen';
import { StepPreviewScreen } from './screens/StepPreviewScreen';

export type CourseAdminRoutes = {
  CourseBuilder: DraftSource;
  LessonEditor: ModuleAddress & { lessonId: string; isNew?: boolean };
  QuizEditor: ModuleAddress;
  QuestionEditor: ModuleAddress & { questionId: string; isNew?: boolean };
  CoursePreview: { builderId: string };
  StepPreview: { builderId: string; stepId: string };
  CourseReport: { courseId: string };
  CertificateLookup: undefined;
};

export const courseAdminScreens: ScreenMap<CourseAdminRoutes> = {
  CourseBuilder: CourseBuilderScreen,
  LessonEditor: LessonEditorScreen,
  QuizEditor: QuizEditorScreen,
  QuestionEditor: QuestionEditorScreen,
  CoursePreview: CoursePreviewScreen,
  StepPreview: StepPreviewScreen,
  CourseReport: CourseReportScreen,
  CertificateLookup: CertificateLookupScreen,
};
