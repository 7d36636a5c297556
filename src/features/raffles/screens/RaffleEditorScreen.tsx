import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import type { ScreenProps } from '@/lib/screen-types';
import { RaffleForm } from '../components/RaffleForm';
import { RafflesSkeleton } from '../components/RafflesSkeleton';
import { useAdminRaffle } from '../queries';

export function RaffleEditorScreen({ route }: ScreenProps<'RaffleEditor'>) {
  const { t } = useTranslation();
  const raffleQuery = useAdminRaffle(route.params?.raffleId);
  if (!route.params) {
    return <RaffleForm />;
  }
  return (
    <QueryScreen
      title={t('raffles.editRaffle')}
      query={raffleQuery}
      skeleton={<RafflesSkeleton cardCount={1} />}
    >
      {(raffle) => <RaffleForm raffle={raffle} />}
    </QueryScreen>
  );
}
