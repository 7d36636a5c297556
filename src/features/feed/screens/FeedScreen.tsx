import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/features/shell/components/MainHeader';

export function FeedScreen() {
  return <Screen header={<TabHeader title="Feed" />}>{null}</Screen>;
}
