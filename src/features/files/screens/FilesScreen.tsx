import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/features/shell/components/MainHeader';

export function FilesScreen() {
  return <Screen header={<TabHeader title="Files" />}>{null}</Screen>;
}
