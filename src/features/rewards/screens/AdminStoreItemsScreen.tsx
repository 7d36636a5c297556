import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminStoreItemsScreen() {
  return <Screen header={<AdminHeader title="AdminStoreItems" />}>{null}</Screen>;
}
