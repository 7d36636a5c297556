import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from './route-types';

export function useLinking(): LinkingOptions<RootRoutes> | undefined {
  return undefined;
}
