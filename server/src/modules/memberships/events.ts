import { defineEvent } from '../../plugins/events.ts';

/** Published whenever a membership's status, roles or availability change. */
export const membershipChangedEvent = defineEvent<{ userId: string; brigadeId: string }>(
  'membership.changed',
);
