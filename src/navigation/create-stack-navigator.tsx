import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  usePreventRemoveContext,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenStack, ScreenStackItem, type ScreenProps } from 'react-native-screens';
import { useColors } from '@/theme/theme';

type State = StackNavigationState<ParamListBase>;
type Options = Pick<ScreenProps, 'stackAnimation' | 'gestureEnabled'>;
type EventMap = Record<never, never>;
type NavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  string | undefined,
  State,
  Options,
  EventMap,
  NavigationProp<ParamListBase>
> &
  StackRouterOptions;

interface StackItemProps {
  routeKey: string;
  options: Options;
  isFocused: boolean;
  onPop: (count: number) => void;
  children: ReactNode;
}

function StackItem({ routeKey, options, isFocused, onPop, children }: StackItemProps) {
  const { preventedRoutes } = usePreventRemoveContext();
  const isMotionReduced = useReducedMotion();
  const { backgroundTop } = useColors();
  return (
    <ScreenStackItem
      screenId={routeKey}
      aria-hidden={!isFocused}
      headerConfig={{ hidden: true }}
      stackAnimation={isMotionReduced ? 'fade' : options.stackAnimation}
      gestureEnabled={options.gestureEnabled}
      // Android's back button goes through the navigation container, which asks a form with unsaved changes first.
      nativeBackButtonDismissalEnabled={false}
      preventNativeDismiss={preventedRoutes[routeKey]?.preventRemove}
      onDismissed={(event) => onPop(event.nativeEvent.dismissCount)}
      onNativeDismissCancelled={(event) => onPop(event.nativeEvent.dismissCount)}
      style={StyleSheet.absoluteFill}
      contentStyle={{ flex: 1, backgroundColor: backgroundTop }}
    >
      {children}
    </ScreenStackItem>
  );
}

function StackNavigator(props: NavigatorProps) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    Options,
    EventMap
  >(StackRouter, props);

  return (
    <NavigationContent>
      <ScreenStack style={{ flex: 1 }}>
        {state.routes.map(({ key }, index) => (
          <StackItem
            key={key}
            routeKey={key}
            options={descriptors[key]?.options ?? {}}
            isFocused={index === state.index}
            onPop={(count) =>
              navigation.dispatch({ ...StackActions.pop(count), source: key, target: state.key })
            }
          >
            {descriptors[key]?.render()}
          </StackItem>
        ))}
      </ScreenStack>
    </NavigationContent>
  );
}

/** A stack with the platform's own transitions and back gesture. Each screen draws its header itself. */
export function createStackNavigator<ParamList extends ParamListBase>(): TypedNavigator<{
  ParamList: ParamList;
  NavigatorID: string | undefined;
  State: StackNavigationState<ParamList>;
  ScreenOptions: Options;
  EventMap: EventMap;
  NavigationList: { [Name in keyof ParamList]: NavigationProp<ParamList, Name> };
  Navigator: typeof StackNavigator;
}> {
  return createNavigatorFactory(StackNavigator)();
}
