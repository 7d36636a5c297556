import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminPostsScreen() {
  return <Screen header={<AdminHeader title="AdminPosts" />}>{null}</Screen>;
}
