import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CoachParams } from './coach';
import type { HistoryParams } from './history';
import type { RideParams } from './ride';
import type { RouteParams } from './route';
import type { ServiceParams } from './services';
import type { SettingsParams } from './settings';
import type { WorkoutParams } from './workouts';

export type TabParams = Record<'Today' | 'Plan' | 'Routes' | 'History' | 'Profile', undefined>;

/** Parameters are strings, because a browser keeps them in its address. */
export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & RideParams &
  RouteParams &
  WorkoutParams &
  HistoryParams &
  CoachParams &
  ServiceParams &
  SettingsParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
