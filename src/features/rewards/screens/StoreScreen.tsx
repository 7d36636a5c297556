import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/features/shell/components/MainHeader';

export function StoreScreen() {
  return <Screen header={<TabHeader title="Store" />}>{null}</Screen>;
}
