import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import type { ScreenProps } from '@/lib/screen-types';
import { useCurrentUser } from '@/stores/current-user';
import { CompletionHeading } from '../components/CompletionHeading';
import { ConfettiBurst } from '../components/ConfettiBurst';
import { TrophyBadge } from '../components/TrophyBadge';
import { useCourse } from '../queries';
import { useOpenCertificate } from '../use-course-navigation';

export function CourseCompletedScreen({ route }: ScreenProps<'CourseCompleted'>) {
  const { courseId, earnedPoints } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const openCertificate = useOpenCertificate();
  const { data: course } = useCourse(courseId);
  const certificate = course?.certificate;

  return (
    <Screen
      header={<Header title={t('courses.detail.title')} />}
      footer={
        certificate && (
          <Button
            icon="ribbon"
            label={t('courses.viewCertificate')}
            onPress={() => openCertificate(certificate, { isReplacing: true })}
          />
        )
      }
    >
      <ScrollContent>
        <Column justify="center" gap="xl" style={styles.content}>
          <Column align="center">
            <View style={styles.trophy}>
              <ConfettiBurst />
              <TrophyBadge size={120} />
            </View>
            <CompletionHeading name={user.name} />
            {earnedPoints > 0 && (
              <Chip icon="sparkles" tone="points" label={t('common.pointsEarned', { count: earnedPoints })} />
            )}
          </Column>
          {course && (
            <RowGroup>
              <ListRow
                leading={<Thumbnail media={course.cover} icon="school" />}
                title={course.title}
                subtitle={t('courses.completion.certificateReady')}
                trailing={<IconCircle name="checkmark" tone="success" size={32} />}
              />
            </RowGroup>
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  trophy: { padding: 64 },
});
