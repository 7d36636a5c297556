import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StoreItem } from '@/api/rewards.api';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';
import { formatStock } from '../availability';

const LOW_STOCK_COUNT = 5;

export interface CostAndStockProps {
  item: StoreItem;
  isLarge?: boolean;
}

export function CostAndStock({ item: { cost, stock }, isLarge }: CostAndStockProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" justify="space-between" isWrapping style={styles.row}>
      <Row gap="xs">
        <Icon name="sparkles" size={isLarge ? 20 : 14} tone="points" />
        <Text variant={isLarge ? 'section' : 'label'} tone="points">
          {isLarge ? t('common.pointCount', { count: cost }) : formatNumber(cost)}
        </Text>
      </Row>
      {stock > 0 && stock <= LOW_STOCK_COUNT ? (
        <Chip tone="warning" label={formatStock(stock)} />
      ) : (
        <Text variant={isLarge ? 'body' : 'caption'} tone="muted">
          {formatStock(stock)}
        </Text>
      )}
    </Row>
  );
}

// The height of the chip, so that cards with and without one align.
const styles = StyleSheet.create({ row: { minHeight: 24 } });
