import { defineEvent } from '../../plugins/events.ts';

/** Published after an import or an edit changes brigades, so that instances drop their caches. */
export const brigadesChangedEvent = defineEvent<object>('brigades.changed');
