import type { LinkingOptions } from '@react-navigation/native';

import { getApiUrl, URL_SCHEME } from '@/constants/config';

import { alarmPaths } from './alarmScreens';
import { authPaths } from './authScreens';
import { boardPaths } from './BoardStack';
import { brigadePaths } from './brigadeScreens';
import { guidancePaths } from './guidanceScreens';
import { incidentsPaths } from './IncidentsStack';
import { mapPaths } from './MapStack';
import { menuPaths } from './MenuStack';
import type { RootParamList } from './types';
import { unitPaths } from './UnitStack';

/** `initialRouteName` puts a screen under a linked one, so that Back stays in the app. */
export function createLinking(): LinkingOptions<RootParamList> {
  return {
    prefixes: [`${URL_SCHEME}://`, getApiUrl()],
    config: {
      path: 'app',
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            MapTab: { initialRouteName: 'Map', screens: mapPaths },
            // These tabs have paths of their own, for when the membership gate replaces the stack.
            UnitTab: { path: 'unit', initialRouteName: 'Unit', screens: unitPaths },
            IncidentsTab: {
              path: 'incidents',
              initialRouteName: 'Incidents',
              screens: incidentsPaths,
            },
            BoardTab: { path: 'board', initialRouteName: 'Board', screens: boardPaths },
            MenuTab: { initialRouteName: 'Menu', screens: menuPaths },
          },
        },
        ...alarmPaths,
        ...authPaths,
        ...brigadePaths,
        ...guidancePaths,
      },
    },
  };
}
