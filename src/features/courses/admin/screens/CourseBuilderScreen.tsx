import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { FormSkeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/lib/screen-types';
import { CourseBuilder } from '../components/CourseBuilder';
import type { CourseDraft } from '../draft/draft';
import { useDraftSession } from '../draft/use-draft-session';
import { useInitialDraft } from '../queries';

function DraftSession({ builderId, initialDraft }: { builderId: string; initialDraft: CourseDraft }) {
  const { draft, resetCount } = useDraftSession(builderId, initialDraft);
  return <CourseBuilder key={resetCount} builderId={builderId} draft={draft} />;
}

export function CourseBuilderScreen({ route }: ScreenProps<'CourseBuilder'>) {
  const { t } = useTranslation();
  const builderId = useId();
  return (
    <QueryScreen
      title={t(route.params ? 'courseAdmin.builder.editTitle' : 'courseAdmin.builder.newTitle')}
      query={useInitialDraft(builderId, route.params)}
      skeleton={<FormSkeleton />}
    >
      {(initialDraft) => <DraftSession builderId={builderId} initialDraft={initialDraft} />}
    </QueryScreen>
  );
}
