import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminFilesScreen() {
  return <Screen header={<AdminHeader title="AdminFiles" />}>{null}</Screen>;
}
