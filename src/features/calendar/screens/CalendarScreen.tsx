import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/features/shell/components/MainHeader';

export function CalendarScreen() {
  return <Screen header={<TabHeader title="Calendar" />}>{null}</Screen>;
}
