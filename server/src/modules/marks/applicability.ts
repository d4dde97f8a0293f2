import { isValidOn } from '../crew/expiry.ts';
import { getTypeKey, getTypeName } from '../crew/qualification-types.ts';
import type { FunctionMark } from './tables.ts';

interface HeldQualification {
  type: string;
  validUntil: string | null;
}

/** A mark applies if the member holds every required type, valid on `today`. */
export function evaluateMark(mark: FunctionMark, held: HeldQualification[], today: string) {
  const unmetRequirements = mark.requiredQualTypes.flatMap((type) => {
    const match = held.find((qualification) => getTypeKey(qualification.type) === getTypeKey(type));
    if (match && isValidOn(match.validUntil, today)) return [];
    return { type, name: getTypeName(type), reason: match ? 'expired' : 'missing' } as const;
  });
  return { ...mark, applies: unmetRequirements.length === 0, unmetRequirements };
}
