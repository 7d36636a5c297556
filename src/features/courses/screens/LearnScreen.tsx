import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/features/shell/components/MainHeader';

export function LearnScreen() {
  return <Screen header={<TabHeader title="Learn" />}>{null}</Screen>;
}
