import type { PathConfigMap } from '@react-navigation/native';

import { MapScreen } from '@/screens/map/MapScreen';

import { Stack, stackDefaults } from './stack';

export type MapParamList = {
  /** The point to show, in decimal degrees. Strings, because they are also the link's query. */
  Map: { lat: string; lng: string; zoom?: string } | undefined;
};

export const mapPaths: PathConfigMap<MapParamList> = {
  Map: 'map',
};

export function MapStack() {
  return (
    <Stack.Navigator {...stackDefaults}>
      <Stack.Screen name="Map" component={MapScreen} />
    </Stack.Navigator>
  );
}
