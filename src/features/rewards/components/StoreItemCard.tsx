import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StoreItem } from '@/api/rewards.api';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { formatStock } from '../availability';
import { CostAndStock } from './CostAndStock';
import { StoreItemPicture } from './StoreItemPicture';

export function StoreItemCard({ item }: { item: StoreItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      isFlush
      accessibilityLabel={joinCaption([
        item.name,
        t('common.pointCount', { count: item.cost }),
        formatStock(item.stock),
      ])}
      onPress={() => navigation.navigate('StoreItem', { itemId: item.id })}
      style={styles.card}
    >
      <StoreItemPicture image={item.image} style={[styles.picture, item.stock === 0 && styles.unavailable]} />
      <Column gap="xs" justify="space-between" style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {item.name}
        </Text>
        <CostAndStock item={item} />
      </Column>
    </Card>
  );
}

function StoreItemCardSkeleton() {
  return (
    <Card isFlush style={styles.skeletonCard}>
      <SkeletonBlock height={116} radius={0} />
      <Column style={styles.details}>
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="40%" />
      </Column>
    </Card>
  );
}

export function StoreGridSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((rowIndex) => (
        <Row key={rowIndex}>
          <StoreItemCardSkeleton />
          <StoreItemCardSkeleton />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  skeletonCard: { flex: 1 },
  picture: { aspectRatio: 3 / 2 },
  unavailable: { opacity: 0.5 },
  details: { flexGrow: 1, padding: spacing.md },
});
