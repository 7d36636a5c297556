import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateView } from '@/components/states/StateView';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import type { ScreenProps } from '@/lib/screen-types';
import { CourseOutline } from '../../components/CourseOutline';
import { CourseOverview } from '../../components/CourseOverview';
import { listSteps, type Step } from '../../steps';
import { useOpenDraft } from '../draft/open-drafts';
import { buildPreviewCourse } from '../draft/preview';

export function CoursePreviewScreen({ route }: ScreenProps<'CoursePreview'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { builderId } = route.params;
  const draft = useOpenDraft(builderId);
  if (!draft) {
    return null;
  }
  const course = buildPreviewCourse(draft);
  const [firstStep] = listSteps(course.modules);
  const openStep = (step: Step) => navigation.navigate('StepPreview', { builderId, stepId: step.id });

  return (
    <Screen
      header={<Header title={t('courseAdmin.preview.title')} />}
      footer={
        firstStep && (
          <Button icon="play" label={t('courses.detail.start')} onPress={() => openStep(firstStep)} />
        )
      }
    >
      <ScrollContent>
        <Notice icon="eye" message={t('courseAdmin.preview.notice')} />
        <Column gap="xl">
          <CourseOverview course={course} />
          {firstStep ? (
            <CourseOutline modules={course.modules} onOpenStep={openStep} />
          ) : (
            <StateView
              icon="albums"
              title={t('courseAdmin.preview.emptyTitle')}
              message={t('courseAdmin.preview.emptyMessage')}
            />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
