import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CourseSummary } from '@/api/courses.api';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import { createThemedStyles } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';
import type { Step } from '../steps';
import { useCourseNavigation } from '../use-course-navigation';
import { CourseCover } from './CourseCover';
import { CourseProgressBar } from './CourseProgressBar';

export interface CurrentCourseCardProps {
  course: CourseSummary;
  nextStep: Step;
}

/** "Continue learning": one tap opens the next step. */
export function CurrentCourseCard({ course, nextStep }: CurrentCourseCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openStep } = useCourseNavigation(course);
  const { status, completedStepCount, stepCount } = course.progress;
  const isStarted = status !== 'not_started';

  return (
    <Card isFlush onPress={() => openStep(nextStep)}>
      <CourseCover course={course} aspectRatio={2.6} />
      <Column gap="sm" style={styles.body}>
        <Text variant="overline" tone="accent">
          {t(isStarted ? 'courses.list.continueLearning' : 'courses.list.startLearning')}
        </Text>
        <Text variant="cardTitle" numberOfLines={3}>
          {course.title}
        </Text>
        <CourseProgressBar progress={course.progress} />
        <Row>
          <Text variant="caption" tone="muted" numberOfLines={3} style={styles.caption}>
            {joinCaption([
              t('courses.completedSteps', { completedCount: completedStepCount, count: stepCount }),
              t('courses.list.next', { title: nextStep.title }),
            ])}
          </Text>
          <View style={styles.playCircle}>
            <Icon name="play" size={18} tone="onFill" />
          </View>
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { padding: spacing.lg, paddingBottom: spacing.md },
  caption: { flex: 1 },
  playCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
