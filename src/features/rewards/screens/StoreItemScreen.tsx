import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StoreItem } from '@/api/rewards.api';
import { Header } from '@/components/layout/Header';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { StaleDataBanner } from '@/components/states/StaleDataBanner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePointBalance } from '@/features/points/queries';
import { useSummary } from '@/features/shell/queries';
import type { ScreenProps } from '@/lib/screen-types';
import { radii } from '@/theme/tokens';
import { findUnavailableReason } from '../availability';
import { AvailabilityCard } from '../components/AvailabilityCard';
import { CostAndStock } from '../components/CostAndStock';
import { RedeemSheet } from '../components/RedeemSheet';
import { StoreItemPicture } from '../components/StoreItemPicture';
import { useStoreItem } from '../queries';
import { useRedeemFlow } from '../use-redeem-flow';

function StoreItemDetail({ item, query }: { item: StoreItem; query: ReturnType<typeof useStoreItem> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useSummary();
  const balance = usePointBalance();
  const redeemFlow = useRedeemFlow(item);
  const unavailableReason = findUnavailableReason(item, balance);
  const { image } = item;

  return (
    <Screen
      header={<Header title={item.name} />}
      footer={
        <Button
          label={unavailableReason ?? t('rewards.redeem')}
          isDisabled={unavailableReason !== undefined}
          onPress={redeemFlow.open}
        />
      }
    >
      <ScrollContent gap="lg" queries={[query, summaryQuery]}>
        <StaleDataBanner error={query.error} savedAt={query.dataUpdatedAt} />
        <StoreItemPicture
          image={image}
          label={t('media.openPhoto')}
          onPress={() => image && navigation.navigate('ImageViewer', { images: [image] })}
          style={styles.picture}
        />
        <Column gap="sm">
          <Text variant="title">{item.name}</Text>
          <CostAndStock isLarge item={item} />
          {item.description ? <Text tone="secondary">{item.description}</Text> : null}
        </Column>
        <AvailabilityCard item={item} balance={balance} />
      </ScrollContent>
      <RedeemSheet item={item} balance={balance} flow={redeemFlow} />
    </Screen>
  );
}

function StoreItemSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={256} radius={radii.card} />
      <SkeletonBlock width="55%" height={22} />
      <SkeletonBlock width="30%" height={16} />
      <SkeletonBlock width="85%" />
    </Skeleton>
  );
}

export function StoreItemScreen({ route }: ScreenProps<'StoreItem'>) {
  const { t } = useTranslation();
  const itemQuery = useStoreItem(route.params.itemId);
  return (
    <QueryScreen title={t('rewards.reward')} query={itemQuery} skeleton={<StoreItemSkeleton />}>
      {(item) => <StoreItemDetail key={item.id} item={item} query={itemQuery} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 7 / 5, borderRadius: radii.card } });
