import type { PathConfigMap } from '@react-navigation/native';

import { GuidanceScreen } from '@/screens/guidance/GuidanceScreen';

import { renderAlarmLayout, Stack } from './stack';

export type GuidanceParamList = {
  Guidance: { alarmId: string };
};

export const guidancePaths: PathConfigMap<GuidanceParamList> = {
  Guidance: 'alarms/:alarmId/guidance',
};

export const guidanceScreens = (
  <Stack.Group>
    {/* A swipe that pans the map from its edge must not end the guidance. */}
    <Stack.Screen
      name="Guidance"
      component={GuidanceScreen}
      layout={renderAlarmLayout}
      options={{ gestureEnabled: false }}
    />
  </Stack.Group>
);
