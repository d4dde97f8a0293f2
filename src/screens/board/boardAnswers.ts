import type { ApiSchema } from '@/models/api';

type BoardItem = ApiSchema<'BoardItem'>;

export const ANSWERS = ['yes', 'maybe', 'no'] as const;

export function hasEventOrDeadline({ eventAt, deadline }: BoardItem): boolean {
  return eventAt !== null || deadline !== null;
}
