import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CourseSummary } from '@/api/courses.api';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import { useIsTextLarge } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { getDueStatus } from '../due-date';
import { CourseProgressBar } from './CourseProgressBar';

export const COURSE_THUMBNAIL_SIZE = 76;

function StatusChip({ course }: { course: CourseSummary }) {
  const { t } = useTranslation();
  const dueStatus = getDueStatus(course);
  if (dueStatus) {
    return (
      <Chip
        icon={dueStatus.isOverdue ? 'alert-circle' : 'time'}
        tone={dueStatus.tone}
        label={dueStatus.label}
      />
    );
  }
  if (course.progress.status === 'completed') {
    return <Chip icon="ribbon" tone="success" label={t('courses.status.certified')} />;
  }
  return course.progress.status === 'not_started' && <Chip tone="accent" label={t('courses.status.new')} />;
}

export function CourseCard({ course }: { course: CourseSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { status, percent } = course.progress;

  return (
    <Card onPress={() => navigation.navigate('Course', { courseId: course.id })} style={styles.card}>
      {!isTextLarge && <Thumbnail media={course.cover} icon="school" size={COURSE_THUMBNAIL_SIZE} />}
      <Column gap="xs" isFlexible>
        <Text variant="label" numberOfLines={isTextLarge ? 4 : 2}>
          {course.title}
        </Text>
        <Row isWrapping gap="xs" justify="space-between" style={styles.details}>
          <Text variant="caption" tone="muted">
            {joinCaption([
              t('courses.moduleCount', { count: course.modules.length }),
              status === 'in_progress' && t('common.percent', { value: percent }),
            ])}
          </Text>
          <StatusChip course={course} />
        </Row>
        <CourseProgressBar progress={course.progress} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  details: { minHeight: 24, marginBottom: 2 },
});
