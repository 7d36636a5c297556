import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Course } from '@/api/courses.api';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate, formatDateTime } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { getDueStatus } from '../due-date';
import { listSteps } from '../steps';
import { CourseCover } from './CourseCover';
import { CourseProgressBar } from './CourseProgressBar';

function StatusNotice({ course }: { course: Course }) {
  const { t } = useTranslation();
  const { completedAt, completedStepCount, stepCount } = course.progress;
  const dueStatus = getDueStatus(course);

  if (completedAt) {
    return completedStepCount < stepCount ? (
      <Notice
        icon="sparkles"
        message={t('courses.detail.newSteps', { count: stepCount - completedStepCount })}
      />
    ) : (
      <Notice
        icon="ribbon"
        tone="success"
        message={t('courses.detail.completedOn', { date: formatDate(completedAt) })}
      />
    );
  }
  if (dueStatus?.isOverdue) {
    const message = t('courses.detail.wasDue', { date: formatDate(dueStatus.dueAt) });
    return <Notice icon="alert-circle" tone="danger" message={message} />;
  }
  return (
    dueStatus && (
      <Notice
        icon="time"
        tone={dueStatus.tone === 'warning' ? 'warning' : 'accent'}
        message={t('courses.detail.finishBy', { date: formatDateTime(dueStatus.dueAt) })}
      />
    )
  );
}

export function CourseOverview({ course }: { course: Course }) {
  const { t } = useTranslation();
  const { percent, completedStepCount, stepCount } = course.progress;
  const quizCount = listSteps(course.modules).filter((step) => step.kind === 'quiz').length;

  return (
    <Column>
      <Card isFlush>
        <CourseCover course={course} aspectRatio={2.2} />
        <Column style={styles.body}>
          <Column gap="xs">
            <Text role="heading" variant="title">
              {course.title}
            </Text>
            {course.description ? <Text tone="secondary">{course.description}</Text> : null}
          </Column>
          <Row isWrapping gap="sm">
            <Chip icon="book" label={t('courses.lessonCount', { count: stepCount - quizCount })} />
            {quizCount > 0 && (
              <Chip icon="help-circle" label={t('courses.quizCount', { count: quizCount })} />
            )}
            {quizCount > 0 && <Chip label={t('courses.quiz.passMark', { score: course.passScore })} />}
          </Row>
          <Column gap="sm">
            <Row justify="space-between">
              <Text variant="caption" tone="muted">
                {t('courses.completedSteps', { completedCount: completedStepCount, count: stepCount })}
              </Text>
              <Text variant="caption" tone="muted">
                {t('common.percent', { value: percent })}
              </Text>
            </Row>
            <CourseProgressBar progress={course.progress} />
          </Column>
        </Column>
      </Card>
      <StatusNotice course={course} />
    </Column>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.lg } });
