import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminEventsScreen() {
  return <Screen header={<AdminHeader title="AdminEvents" />}>{null}</Screen>;
}
