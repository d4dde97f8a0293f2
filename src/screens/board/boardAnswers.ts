import type { ApiSchema } from '@/models/api';

type BoardItem = ApiSchema<'BoardItem'>;

export const ANSWERS = ['yes', 'maybe', 'no'] as const;

/** An item with neither an event nor a deadline is only an announcement. */
export function expectsAnswer({ eventAt, deadline }: BoardItem): boolean {
  return eventAt !== null || deadline !== null;
}
