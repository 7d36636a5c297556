import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminPollsScreen() {
  return <Screen header={<AdminHeader title="AdminPolls" />}>{null}</Screen>;
}
