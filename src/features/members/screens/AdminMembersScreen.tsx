import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminMembersScreen() {
  return <Screen header={<AdminHeader title="AdminMembers" />}>{null}</Screen>;
}
