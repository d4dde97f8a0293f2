import type { PathConfigMap } from '@react-navigation/native';

import { BrigadeCardScreen } from '@/screens/map/brigade/BrigadeCardScreen';

import { Stack } from './stack';

export type BrigadeParamList = {
  BrigadeCard: { brigadeId: string };
};

export const brigadePaths: PathConfigMap<BrigadeParamList> = {
  BrigadeCard: 'brigades/:brigadeId',
};

export const brigadeScreens = (
  <Stack.Group>
    <Stack.Screen name="BrigadeCard" component={BrigadeCardScreen} />
  </Stack.Group>
);
