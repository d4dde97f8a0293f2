import type { PropsWithChildren } from 'react';

import { MembershipGate } from '@/components/MembershipGate';
import { useActiveMembership } from '@/hooks/useActiveMembership';

import { Stack, stackDefaults } from './stack';

function BrigadeNavigator({ children }: PropsWithChildren) {
  const { brigadeId } = useActiveMembership();
  return (
    <Stack.Navigator {...stackDefaults}>
      <Stack.Group navigationKey={brigadeId}>{children}</Stack.Group>
    </Stack.Navigator>
  );
}

/** A members-only tab. A brigade switch removes its routes, whose ids are the old brigade's. */
export function BrigadeStack({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <MembershipGate title={title}>
      <BrigadeNavigator>{children}</BrigadeNavigator>
    </MembershipGate>
  );
}
