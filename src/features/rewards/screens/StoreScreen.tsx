import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { StateView } from '@/components/states/StateView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { BalanceAction, BalanceCard } from '@/features/points/components/BalanceCard';
import { usePointBalance } from '@/features/points/queries';
import { TabHeader } from '@/features/shell/components/MainHeader';
import { useSummary } from '@/features/shell/queries';
import { useCurrentUser } from '@/stores/current-user';
import { useIsTextLarge } from '@/theme/font-scale';
import { StoreGridSkeleton, StoreItemCard } from '../components/StoreItemCard';
import { useStoreItems } from '../queries';

export function StoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useSummary();
  const balance = usePointBalance();
  const [isFiltered, setIsFiltered] = useState(false);
  const itemsQuery = useStoreItems(isFiltered ? balance : undefined);

  const isTextLarge = useIsTextLarge();
  const canAddRewards = useCurrentUser().role !== 'member';
  const isStoreEmpty = !isFiltered && itemsQuery.data?.length === 0;
  const filterAction = {
    label: t(isFiltered ? 'rewards.showAll' : 'rewards.withinBalance'),
    onPress: () => setIsFiltered(!isFiltered),
  };
  const addAction = { label: t('rewards.newReward'), onPress: () => navigation.navigate('StoreItemEditor') };
  const earnAction = { label: t('points.howToEarn'), onPress: () => navigation.navigate('EarnPoints') };

  const header = (
    <>
      <BalanceCard onOpenHistory={() => navigation.navigate('PointHistory')}>
        <BalanceAction
          icon="bag-check-outline"
          label={t('rewards.myRedemptions')}
          onPress={() => navigation.navigate('Redemptions')}
        />
        <BalanceAction
          icon="ticket-outline"
          label={t('rewards.raffles')}
          onPress={() => navigation.navigate('Raffles')}
        />
      </BalanceCard>
      <SectionHeader
        title={t(isFiltered ? 'rewards.withinBalance' : 'rewards.rewards')}
        action={isStoreEmpty ? undefined : filterAction}
      />
    </>
  );

  return (
    <Screen header={<TabHeader title={t('shell.tabs.Store')} />}>
      <PagedList
        query={itemsQuery}
        otherQueries={[summaryQuery]}
        columnCount={isTextLarge ? 1 : 2}
        header={header}
        renderItem={(item) => <StoreItemCard item={item} />}
        skeleton={<StoreGridSkeleton />}
        empty={
          <StateView
            icon="gift"
            title={t(isFiltered ? 'rewards.noneAffordableTitle' : 'rewards.emptyTitle')}
            message={t(isFiltered ? 'rewards.noneAffordableMessage' : 'rewards.emptyMessage')}
            action={isStoreEmpty && canAddRewards ? addAction : earnAction}
          />
        }
      />
    </Screen>
  );
}
