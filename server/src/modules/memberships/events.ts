import { defineEvent } from '../../plugins/events.ts';

/** Published whenever the status or the roles of a membership change. */
export const membershipChangedEvent = defineEvent<{ userId: string; brigadeId: string }>(
  'membership.changed',
);
