import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './route-types';

/** For navigation from outside the tree of screens. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
