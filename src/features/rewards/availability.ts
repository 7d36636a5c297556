import { t } from 'i18next';
import type { StoreItem } from '@/api/rewards.api';

export function formatStock(stock: number): string {
  return stock === 0 ? t('rewards.outOfStock') : t('rewards.stockLeft', { count: stock });
}

/** Returns why the member cannot redeem the item, or undefined when they can. */
export function findUnavailableReason({ stock, cost }: StoreItem, balance: number): string | undefined {
  if (stock === 0) {
    return t('rewards.outOfStock');
  }
  return balance < cost ? t('rewards.pointsNeeded', { count: cost - balance }) : undefined;
}
