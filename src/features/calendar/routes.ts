import type { ScreenMap } from '@/lib/screen-types';
import { BirthdaysScreen } from './screens/BirthdaysScreen';
import { EventEditorScreen } from './screens/EventEditorScreen';
import { EventScreen } from './screens/EventScreen';

export type CalendarRoutes = {
  Event: { eventId: string };
  Birthdays: { date: string };
};

export const calendarScreens: ScreenMap<CalendarRoutes> = {
  Event: EventScreen,
  Birthdays: BirthdaysScreen,
};

export type CalendarAdminRoutes = {
  EventEditor: { eventId: string } | undefined;
};

export const calendarAdminScreens: ScreenMap<CalendarAdminRoutes> = {
  EventEditor: EventEditorScreen,
};
