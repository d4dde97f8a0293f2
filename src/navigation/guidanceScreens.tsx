import type { PathConfigMap } from '@react-navigation/native';

import { PendingScreen } from './PendingScreen';
import { Stack } from './stack';

export type GuidanceParamList = {
  Guidance: { alarmId: string };
};

export const guidancePaths: PathConfigMap<GuidanceParamList> = {
  Guidance: 'alarms/:alarmId/guidance',
};

export const guidanceScreens = (
  <Stack.Group>
    <Stack.Screen name="Guidance" component={PendingScreen} />
  </Stack.Group>
);
