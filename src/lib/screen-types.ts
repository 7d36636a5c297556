import type { ComponentType } from 'react';

export type RouteName = keyof ReactNavigation.RootParamList;

export interface ScreenProps<Name extends RouteName> {
  route: { params: ReactNavigation.RootParamList[Name] };
}

/** A feature's stack screens by route name. */
export type ScreenMap<ParamsByName> = {
  [Name in keyof ParamsByName]: ComponentType<{ route: { params: ParamsByName[Name] } }>;
};
