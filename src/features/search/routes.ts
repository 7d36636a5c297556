import type { ScreenMap } from '@/lib/screen-types';
import { SearchScreen } from './screens/SearchScreen';

export type SearchRoutes = {
  Search: undefined;
};

export const searchScreens: ScreenMap<SearchRoutes> = { Search: SearchScreen };
