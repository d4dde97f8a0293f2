import type { PathConfigMap } from '@react-navigation/native';

import { MembershipGate } from '@/components/MembershipGate';

import { PendingScreen } from './PendingScreen';
import { Stack, stackDefaults } from './stack';

export type IncidentsParamList = {
  Incidents: undefined;
  Incident: { alarmId: string };
};

export const incidentsPaths: PathConfigMap<IncidentsParamList> = {
  Incidents: 'incidents',
  Incident: 'incidents/:alarmId',
};

export function IncidentsStack() {
  return (
    <MembershipGate>
      <Stack.Navigator {...stackDefaults}>
        <Stack.Screen name="Incidents" component={PendingScreen} />
        <Stack.Screen name="Incident" component={PendingScreen} />
      </Stack.Navigator>
    </MembershipGate>
  );
}
