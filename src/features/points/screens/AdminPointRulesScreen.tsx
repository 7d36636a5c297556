import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminPointRulesScreen() {
  return <Screen header={<AdminHeader title="AdminPointRules" />}>{null}</Screen>;
}
