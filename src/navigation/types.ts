import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AlarmParamList } from './alarmScreens';
import type { AuthParamList } from './authScreens';
import type { BoardParamList } from './BoardStack';
import type { BrigadeParamList } from './brigadeScreens';
import type { GuidanceParamList } from './guidanceScreens';
import type { IncidentsParamList } from './IncidentsStack';
import type { MapParamList } from './MapStack';
import type { MenuParamList } from './MenuStack';
import type { UnitParamList } from './UnitStack';

export type TabParamList = {
  MapTab: NavigatorScreenParams<MapParamList> | undefined;
  UnitTab: NavigatorScreenParams<UnitParamList> | undefined;
  IncidentsTab: NavigatorScreenParams<IncidentsParamList> | undefined;
  BoardTab: NavigatorScreenParams<BoardParamList> | undefined;
  MenuTab: NavigatorScreenParams<MenuParamList> | undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AlarmParamList &
  AuthParamList &
  BrigadeParamList &
  GuidanceParamList;

/** Route names are unique. A screen reaches its own stack and the root directly, others by `Tabs`. */
export type AppParamList = RootParamList &
  MapParamList &
  UnitParamList &
  IncidentsParamList &
  BoardParamList &
  MenuParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<AppParamList>>();
}
