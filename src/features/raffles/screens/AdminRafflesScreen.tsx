import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminRafflesScreen() {
  return <Screen header={<AdminHeader title="AdminRaffles" />}>{null}</Screen>;
}
