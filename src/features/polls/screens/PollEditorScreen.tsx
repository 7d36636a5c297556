import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import type { ScreenProps } from '@/lib/screen-types';
import { PollForm } from '../components/PollForm';
import { PollsSkeleton } from '../components/PollsSkeleton';
import { useAdminPoll } from '../queries';

export function PollEditorScreen({ route }: ScreenProps<'PollEditor'>) {
  const { t } = useTranslation();
  const pollQuery = useAdminPoll(route.params?.pollId);
  if (!route.params) {
    return <PollForm />;
  }
  return (
    <QueryScreen title={t('polls.editPoll')} query={pollQuery} skeleton={<PollsSkeleton cardCount={1} />}>
      {(poll) => <PollForm poll={poll} />}
    </QueryScreen>
  );
}
