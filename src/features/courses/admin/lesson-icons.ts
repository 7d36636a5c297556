import type { LessonKind } from '@/api/courses.api';
import type { IconName } from '@/components/ui/Icon';

export const LESSON_ICONS: Record<LessonKind, IconName> = {
  text: 'document-text',
  image: 'image',
  video: 'play',
};
