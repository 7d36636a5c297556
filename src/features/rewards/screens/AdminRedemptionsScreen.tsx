import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminRedemptionsScreen() {
  return <Screen header={<AdminHeader title="AdminRedemptions" />}>{null}</Screen>;
}
