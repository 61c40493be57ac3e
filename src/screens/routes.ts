import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CourseId } from '../courses/catalog';

// A parameter that a deep link can set has the type `string`, and its screen validates it.
export type TabRoutes = {
  Courses: undefined;
  Records: { courseId?: string; difficulty?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Brief: { courseId: string };
  Drive: { courseId: string };
  Result: undefined;
  Replay:
    | { source: 'result' }
    | { source: 'stored'; attemptId: string }
    | { source: 'demonstration'; courseId: CourseId };
  Unlock: { courseId: CourseId };
  Disclaimer: undefined;
  NotFound: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
export type TabRouteProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

export function useReturnToCourses(): () => void {
  const navigation = useStackNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Courses' });
}
