import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import type { ScreenProps } from '@/lib/screen-types';
import { PollCard } from '../components/PollCard';
import { PollsSkeleton } from '../components/PollsSkeleton';
import { usePoll } from '../queries';

export function PollScreen({ route }: ScreenProps<'Poll'>) {
  const { t } = useTranslation();
  const pollQuery = usePoll(route.params.pollId);
  return (
    <Screen header={<Header title={t('polls.title')} />}>
      <ScrollContent queries={[pollQuery]}>
        <QueryState query={pollQuery} skeleton={<PollsSkeleton cardCount={1} />}>
          {(poll) => <PollCard poll={poll} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
