import { useTranslation } from 'react-i18next';
import { CalendarScreen } from '@/features/calendar/screens/CalendarScreen';
import { LearnScreen } from '@/features/courses/screens/LearnScreen';
import { FeedScreen } from '@/features/feed/screens/FeedScreen';
import { FilesScreen } from '@/features/files/screens/FilesScreen';
import { StoreScreen } from '@/features/rewards/screens/StoreScreen';
import { createTabNavigator } from './create-tab-navigator';
import type { TabRoutes } from './route-types';
import { useAccountSync } from './use-account-sync';

const Tabs = createTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Feed', component: FeedScreen, icon: 'newspaper' },
  { name: 'Learn', component: LearnScreen, icon: 'school' },
  { name: 'Calendar', component: CalendarScreen, icon: 'calendar' },
  { name: 'Files', component: FilesScreen, icon: 'folder' },
  { name: 'Store', component: StoreScreen, icon: 'gift' },
] as const;

export function MainTabs() {
  const { t } = useTranslation();
  useAccountSync();
  return (
    <Tabs.Navigator>
      {TABS.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ label: t(`shell.tabs.${name}`), icon: `${icon}-outline`, selectedIcon: icon }}
        />
      ))}
    </Tabs.Navigator>
  );
}
