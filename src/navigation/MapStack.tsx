import type { PathConfigMap } from '@react-navigation/native';

import { PendingScreen } from './PendingScreen';
import { Stack, stackDefaults } from './stack';

export type MapParamList = {
  Map: undefined;
};

export const mapPaths: PathConfigMap<MapParamList> = {
  Map: 'map',
};

export function MapStack() {
  return (
    <Stack.Navigator {...stackDefaults}>
      <Stack.Screen name="Map" component={PendingScreen} />
    </Stack.Navigator>
  );
}
