import type { PathConfigMap } from '@react-navigation/native';

import { MembershipGate } from '@/components/MembershipGate';

import { PendingScreen } from './PendingScreen';
import { Stack, stackDefaults } from './stack';

export type UnitParamList = {
  Unit: undefined;
  Crew: undefined;
  Member: { membershipId: string };
  JoinRequests: undefined;
  IntakeKeys: undefined;
};

export const unitPaths: PathConfigMap<UnitParamList> = {
  Unit: 'unit',
  Crew: 'unit/crew',
  Member: 'unit/crew/:membershipId',
  JoinRequests: 'unit/join-requests',
  IntakeKeys: 'unit/intake-keys',
};

export function UnitStack() {
  return (
    <MembershipGate>
      <Stack.Navigator {...stackDefaults}>
        <Stack.Screen name="Unit" component={PendingScreen} />
        <Stack.Screen name="Crew" component={PendingScreen} />
        <Stack.Screen name="Member" component={PendingScreen} />
        <Stack.Screen name="JoinRequests" component={PendingScreen} />
        <Stack.Screen name="IntakeKeys" component={PendingScreen} />
      </Stack.Navigator>
    </MembershipGate>
  );
}
