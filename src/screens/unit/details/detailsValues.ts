import type { ApiSchema } from '@/models/api';
import type { BrigadeChanges } from '@/services/brigadeDetailsService';

export const RESCUE_SYSTEM_CHOICES = ['yes', 'no', 'unknown'] as const;
const RESCUE_SYSTEM_VALUES = { yes: true, no: false, unknown: null };

export function getRescueSystemChoice(
  inRescueSystem: boolean | null,
): (typeof RESCUE_SYSTEM_CHOICES)[number] {
  if (inRescueSystem === null) return 'unknown';
  return inRescueSystem ? 'yes' : 'no';
}

export function toFormValues(brigade: ApiSchema<'BrigadeCard'>) {
  return {
    name: brigade.name,
    officialName: brigade.officialName ?? '',
    inRescueSystem: getRescueSystemChoice(brigade.inRescueSystem),
    foundedYear: String(brigade.foundedYear ?? ''),
    crewCount: String(brigade.crewCount ?? ''),
    address: brigade.address ?? '',
    gmina: brigade.gmina ?? '',
    county: brigade.county ?? '',
    phone: brigade.phone ?? '',
    email: brigade.email ?? '',
  };
}

export type DetailsValues = ReturnType<typeof toFormValues>;

/** Removes the direction marks and no-break spaces that a copied phone number often contains. */
export function normalizePhone(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

const toText = (text: string) => text.trim() || null;
const toNumber = (text: string) => (text === '' ? null : Number(text));

/** Returns only the edited fields, so that an import can still update the others. */
export function toChanges(values: DetailsValues, initialValues: DetailsValues): BrigadeChanges {
  const changes = {
    name: values.name,
    officialName: toText(values.officialName),
    inRescueSystem: RESCUE_SYSTEM_VALUES[values.inRescueSystem],
    foundedYear: toNumber(values.foundedYear),
    crewCount: toNumber(values.crewCount),
    address: toText(values.address),
    gmina: toText(values.gmina),
    county: toText(values.county),
    phone: toText(normalizePhone(values.phone)),
    email: toText(values.email),
  };
  const fields = Object.keys(changes) as (keyof DetailsValues)[];
  const editedFields = fields.filter((field) => values[field] !== initialValues[field]);
  return Object.fromEntries(editedFields.map((field) => [field, changes[field]]));
}
