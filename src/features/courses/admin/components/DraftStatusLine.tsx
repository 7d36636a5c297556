import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AdminCourse } from '@/api/admin-courses.api';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatTimeAgo, joinCaption } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { CourseStatusChip } from './CourseStatusChip';

export interface DraftStatusLineProps {
  course: AdminCourse | null;
  isDirty: boolean;
  onDiscard: () => void;
}

/** Always shown, so that the first keystroke does not move the form. */
export function DraftStatusLine({ course, isDirty, onDiscard }: DraftStatusLineProps) {
  const { t } = useTranslation();
  const savedCaption = course
    ? joinCaption([
        t('courseAdmin.builder.savedBy', { name: course.editorName }),
        formatTimeAgo(course.updatedAt),
      ])
    : t('courseAdmin.builder.neverSaved');
  return (
    <Row gap="sm" style={styles.line}>
      <CourseStatusChip status={course?.status ?? 'draft'} />
      <Text variant="caption" tone={isDirty ? 'secondary' : 'muted'} style={styles.caption}>
        {isDirty ? t('courseAdmin.builder.unsaved') : savedCaption}
      </Text>
      {isDirty && (
        <IconButton
          icon="arrow-undo-outline"
          label={t('courseAdmin.conflict.discard')}
          onPress={onDiscard}
          style={styles.discardButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 34 },
  caption: { flex: 1 },
  discardButton: { marginVertical: -spacing.sm },
});
