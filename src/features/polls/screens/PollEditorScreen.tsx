import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { FormSkeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/lib/screen-types';
import { PollForm } from '../components/PollForm';
import { useAdminPoll } from '../queries';

export function PollEditorScreen({ route }: ScreenProps<'PollEditor'>) {
  const { t } = useTranslation();
  const pollQuery = useAdminPoll(route.params?.pollId);
  if (!route.params) {
    return <PollForm />;
  }
  return (
    <QueryScreen title={t('polls.editPoll')} query={pollQuery} skeleton={<FormSkeleton />}>
      {(poll) => <PollForm poll={poll} />}
    </QueryScreen>
  );
}
