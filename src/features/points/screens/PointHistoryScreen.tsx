import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { useSummary } from '@/features/shell/queries';
import { BalanceCard } from '../components/BalanceCard';
import { PointEntryRow } from '../components/PointEntryRow';
import { usePointEntries } from '../queries';

export function PointHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entriesQuery = usePointEntries();
  const summaryQuery = useSummary();
  return (
    <Screen header={<Header title={t('points.history')} />}>
      <PagedList
        isGrouped
        query={entriesQuery}
        otherQueries={[summaryQuery]}
        header={<BalanceCard />}
        renderItem={(entry) => <PointEntryRow entry={entry} />}
        empty={{
          icon: 'sparkles',
          tone: 'points',
          title: t('points.historyEmptyTitle'),
          message: t('points.historyEmptyMessage'),
          action: {
            label: t('points.openFeed'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
