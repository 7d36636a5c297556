import { createDrawerNavigator } from '@react-navigation/drawer';
import { useRoute } from '@react-navigation/native';
import { useCurrentUser } from '@/stores/current-user';
import { useColors } from '@/theme/theme';
import { AdminMenu } from './AdminMenu';
import { getAdminSections } from './admin-sections';
import type { AdminSectionRoutes } from './route-types';

const Drawer = createDrawerNavigator<AdminSectionRoutes>();

export function AdminDrawer() {
  const hasTargetSection = useRoute().params !== undefined;
  const colors = useColors();
  const { role } = useCurrentUser();
  return (
    <Drawer.Navigator
      backBehavior="none"
      drawerContent={(props) => <AdminMenu {...props} isInitiallyOpen={!hasTargetSection} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.scrim,
        drawerStyle: { width: '82%', maxWidth: 340, backgroundColor: 'transparent' },
      }}
    >
      {getAdminSections(role).map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
