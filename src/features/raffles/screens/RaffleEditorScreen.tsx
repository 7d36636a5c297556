import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { FormSkeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/lib/screen-types';
import { RaffleForm } from '../components/RaffleForm';
import { useAdminRaffle } from '../queries';

export function RaffleEditorScreen({ route }: ScreenProps<'RaffleEditor'>) {
  const { t } = useTranslation();
  const raffleQuery = useAdminRaffle(route.params?.raffleId);
  if (!route.params) {
    return <RaffleForm />;
  }
  return (
    <QueryScreen title={t('raffles.editRaffle')} query={raffleQuery} skeleton={<FormSkeleton />}>
      {(raffle) => <RaffleForm raffle={raffle} />}
    </QueryScreen>
  );
}
