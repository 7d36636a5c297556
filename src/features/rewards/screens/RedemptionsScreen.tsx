import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { CardsSkeleton } from '@/components/states/Skeleton';
import { useSummary } from '@/features/shell/queries';
import { RedemptionCard } from '../components/RedemptionCard';
import { useRedemptions } from '../queries';

export function RedemptionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const redemptionsQuery = useRedemptions();
  // A refresh that shows a rejection also brings its refund to the balance.
  const summaryQuery = useSummary();
  return (
    <Screen header={<Header title={t('rewards.myRedemptions')} />}>
      <PagedList
        query={redemptionsQuery}
        otherQueries={[summaryQuery]}
        renderItem={(redemption) => <RedemptionCard redemption={redemption} />}
        skeleton={<CardsSkeleton cardCount={3} pictureHeight={72} />}
        empty={{
          icon: 'bag-handle',
          title: t('rewards.noRedemptionsTitle'),
          message: t('rewards.noRedemptionsMessage'),
          action: {
            label: t('rewards.browseRewards'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Store' }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
