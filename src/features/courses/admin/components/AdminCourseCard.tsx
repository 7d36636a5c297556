import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { AdminCourseSummary } from '@/api/admin-courses.api';
import { Thumbnail } from '@/components/media/Thumbnail';
import { ActionMenu } from '@/components/ui/ActionSheet';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatAudience } from '@/features/content/audience';
import { useTags } from '@/features/tags/queries';
import { joinCaption } from '@/lib/format';
import { useIsTextLarge } from '@/theme/font-scale';
import { useColors } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';
import { formatStepCounts } from '../captions';
import type { CourseActions } from '../use-course-actions';
import { CourseStatusChip } from './CourseStatusChip';

export interface AdminCourseCardProps {
  course: AdminCourseSummary;
  actions: CourseActions;
}

export function AdminCourseCard({ course, actions }: AdminCourseCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { data: tags } = useTags();
  const { id: courseId, title, status, certificateCount } = course;
  const openBuilder = () => navigation.navigate('CourseBuilder', { courseId });

  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={openBuilder} style={styles.content}>
        {!isTextLarge && <Thumbnail media={course.cover} icon="school" size={72} />}
        <Column gap="xs" isFlexible>
          <Text variant="label" numberOfLines={isTextLarge ? 4 : 2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={isTextLarge ? 4 : 2}>
            {joinCaption([formatStepCounts(course), formatAudience(course, tags)])}
          </Text>
          <Row gap="xs" isWrapping>
            <CourseStatusChip status={status} />
            {certificateCount > 0 && (
              <Chip
                tone="accent"
                icon="ribbon"
                label={t('courseAdmin.list.certificateCount', { count: certificateCount })}
              />
            )}
          </Row>
        </Column>
      </Touchable>
      {actions.isPending(courseId) ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />
      ) : (
        <ActionMenu
          key={courseId}
          title={title}
          label={t('courseAdmin.list.actions', { title })}
          actions={[
            { icon: 'create', label: t('common.edit'), onPress: openBuilder },
            course.publishedAt !== null && {
              icon: 'stats-chart',
              label: t('courseAdmin.report.title'),
              onPress: () => navigation.navigate('CourseReport', { courseId }),
            },
            status === 'published' && {
              icon: 'archive',
              label: t('courseAdmin.list.archive'),
              onPress: () => actions.archiveCourse(course),
            },
            status === 'archived' && {
              icon: 'arrow-undo',
              label: t('courseAdmin.list.republish'),
              onPress: () => actions.republishCourse(course),
            },
            {
              icon: 'trash',
              tone: 'danger',
              label: t('common.delete'),
              onPress: () => actions.deleteCourse(course),
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  spinner: { width: sizes.touchTarget },
});
