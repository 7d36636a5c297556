import { Screen } from '@/components/layout/Screen';
import { AdminHeader } from '@/features/shell/components/MainHeader';

export function AdminCoursesScreen() {
  return <Screen header={<AdminHeader title="AdminCourses" />}>{null}</Screen>;
}
