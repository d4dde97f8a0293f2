import type { PathConfigMap } from '@react-navigation/native';

import { MembershipGate } from '@/components/MembershipGate';

import { PendingScreen } from './PendingScreen';
import { Stack, stackDefaults } from './stack';

export type BoardParamList = {
  Board: undefined;
  BoardItem: { itemId: string };
};

export const boardPaths: PathConfigMap<BoardParamList> = {
  Board: 'board',
  BoardItem: 'board/:itemId',
};

export function BoardStack() {
  return (
    <MembershipGate>
      <Stack.Navigator {...stackDefaults}>
        <Stack.Screen name="Board" component={PendingScreen} />
        <Stack.Screen name="BoardItem" component={PendingScreen} />
      </Stack.Navigator>
    </MembershipGate>
  );
}
