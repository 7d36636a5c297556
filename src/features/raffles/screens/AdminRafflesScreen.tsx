import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminRaffle, RafflePhase } from '@/api/raffles.api';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { CardsSkeleton } from '@/components/states/Skeleton';
import { Button } from '@/components/ui/Button';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { AdminRaffleCard } from '../components/AdminRaffleCard';
import { RafflePhaseSwitch } from '../components/RafflePhaseSwitch';
import { WinnerSheet } from '../components/WinnerSheet';
import { useAdminRaffles } from '../queries';

export function AdminRafflesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [phase, setPhase] = useState<RafflePhase>('open');
  const rafflesQuery = useAdminRaffles(phase);
  // Held here because a drawn raffle's card leaves the open list while its winner is shown.
  const [winnerSheet, setWinnerSheet] = useState<{ raffle: AdminRaffle; isOpen: boolean }>();

  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminRaffles')} />}
      footer={
        <Button
          icon="add"
          label={t('raffles.newRaffle')}
          onPress={() => navigation.navigate('RaffleEditor')}
        />
      }
    >
      <PagedList
        query={rafflesQuery}
        header={<RafflePhaseSwitch value={phase} onChange={setPhase} />}
        renderItem={(item) => (
          <AdminRaffleCard
            key={item.id}
            raffle={item}
            onShowWinner={(raffle) => setWinnerSheet({ raffle, isOpen: true })}
          />
        )}
        skeleton={<CardsSkeleton cardCount={3} pictureHeight={44} />}
        empty={{
          icon: 'ticket',
          title: t(`raffles.adminEmpty.${phase}.title`),
          message: t(`raffles.adminEmpty.${phase}.message`),
        }}
      />
      {winnerSheet && (
        <WinnerSheet {...winnerSheet} onClose={() => setWinnerSheet({ ...winnerSheet, isOpen: false })} />
      )}
    </Screen>
  );
}
