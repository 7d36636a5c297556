import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RafflePhase } from '@/api/raffles.api';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { RaffleCard } from '../components/RaffleCard';
import { RafflePhaseSwitch } from '../components/RafflePhaseSwitch';
import { RafflesSkeleton } from '../components/RafflesSkeleton';
import { useRaffles } from '../queries';

export function RafflesScreen() {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<RafflePhase>('open');
  const rafflesQuery = useRaffles(phase);

  return (
    <Screen header={<Header title={t('raffles.title')} />}>
      <PagedList
        query={rafflesQuery}
        header={<RafflePhaseSwitch value={phase} onChange={setPhase} />}
        renderItem={(raffle) => <RaffleCard raffle={raffle} />}
        skeleton={<RafflesSkeleton />}
        empty={{
          icon: 'ticket',
          title: t(`raffles.empty.${phase}.title`),
          message: t(`raffles.empty.${phase}.message`),
          action:
            phase === 'open'
              ? { label: t('raffles.showEnded'), onPress: () => setPhase('ended') }
              : { label: t('raffles.showOpen'), onPress: () => setPhase('open') },
        }}
      />
    </Screen>
  );
}
