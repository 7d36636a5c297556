import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type ParamListBase,
  type Route,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import { TabBar, type TabAppearance } from '@/components/layout/TabBar';
import { TabBarHeightContext } from '@/components/layout/screen-insets';
import { sizes } from '@/theme/tokens';

type State = TabNavigationState<ParamListBase>;
type EventMap = { tabPress: { data: undefined; canPreventDefault: true } };
type NavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  string | undefined,
  State,
  TabAppearance,
  EventMap,
  NavigationProp<ParamListBase>
> &
  TabRouterOptions;

function TabNavigator(props: NavigatorProps) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    State,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    TabAppearance,
    EventMap
  >(TabRouter, props);

  // A tab is mounted on its first visit and then kept, with its scroll position.
  const [visitedIndexes, setVisitedIndexes] = useState([state.index]);
  if (!visitedIndexes.includes(state.index)) {
    setVisitedIndexes([...visitedIndexes, state.index]);
  }

  function selectTab(route: Route<string>) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.dispatch({ ...TabActions.jumpTo(route.name), target: state.key });
  }

  const tabs = state.routes.flatMap((route, index) => {
    const descriptor = descriptors[route.key];
    return descriptor
      ? [{ route, descriptor, isSelected: index === state.index, isMounted: visitedIndexes.includes(index) }]
      : [];
  });

  return (
    <NavigationContent>
      <TabBarHeightContext value={sizes.tabBar}>
        <ScreenContainer enabled hasTwoStates style={{ flex: 1 }}>
          {tabs
            .filter(({ isMounted }) => isMounted)
            .map(({ route, descriptor, isSelected }) => (
              <Screen
                key={route.key}
                enabled
                activityState={isSelected ? 2 : 0}
                aria-hidden={!isSelected}
                style={StyleSheet.absoluteFill}
              >
                {descriptor.render()}
              </Screen>
            ))}
        </ScreenContainer>
      </TabBarHeightContext>
      <TabBar
        tabs={tabs.map(({ route, descriptor, isSelected }) => ({
          ...descriptor.options,
          isSelected,
          onPress: () => selectTab(route),
        }))}
      />
    </NavigationContent>
  );
}

export function createTabNavigator<ParamList extends ParamListBase>(): TypedNavigator<{
  ParamList: ParamList;
  NavigatorID: string | undefined;
  State: TabNavigationState<ParamList>;
  ScreenOptions: TabAppearance;
  EventMap: EventMap;
  NavigationList: { [Name in keyof ParamList]: NavigationProp<ParamList, Name> };
  Navigator: typeof TabNavigator;
}> {
  return createNavigatorFactory(TabNavigator)();
}
