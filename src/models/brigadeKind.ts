import type { ApiSchema } from './api';

type Brigade = Pick<ApiSchema<'BrigadeSummary'>, 'kind' | 'inRescueSystem'>;

/**
 * Airport, military and works brigades also have the kind PSP. A state brigade is always in the
 * rescue system, so one without that flag is not called a state brigade.
 */
export function getKindLabelKey({ kind, inRescueSystem }: Brigade) {
  const name = kind === 'PSP' && !inRescueSystem ? 'professional' : kind;
  return `brigade.kind.${name}` as const;
}
