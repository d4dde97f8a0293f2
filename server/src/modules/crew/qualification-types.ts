import type { LocalizedText } from '../../lib/language.ts';
import { foldText } from '../search/query/words.ts';

interface CatalogueEntry {
  type: string;
  name: LocalizedText;
  /** Other spellings that mean this type. */
  aliases: string[];
  /** The usual validity, which the form proposes. */
  validityYears?: number;
}

export const CATALOGUE: CatalogueEntry[] = [
  {
    type: 'basic training',
    name: { pl: 'Szkolenie podstawowe', en: 'Basic training' },
    aliases: ['kurs podstawowy'],
  },
  {
    type: 'first aid',
    name: { pl: 'KPP', en: 'First aid (KPP)' },
    aliases: ['kwalifikowana pierwsza pomoc'],
    validityYears: 3,
  },
  {
    type: 'technical rescue',
    name: { pl: 'Ratownictwo techniczne', en: 'Technical rescue' },
    aliases: [],
  },
  {
    type: 'commander',
    name: { pl: 'Kurs dowódcy', en: 'Commander course' },
    aliases: ['dowódca', 'kurs dowódców'],
  },
  {
    type: 'chief',
    name: { pl: 'Kurs naczelnika', en: 'Fire chief course' },
    aliases: ['chief course', 'naczelnik', 'kurs naczelników'],
  },
  {
    type: 'driver B',
    name: { pl: 'Prawo jazdy B', en: 'Driver B' },
    aliases: ['kierowca B', 'prawo jazdy kat. B', 'driving licence B'],
  },
  {
    type: 'driver C',
    name: { pl: 'Prawo jazdy C', en: 'Driver C' },
    aliases: ['kierowca C', 'prawo jazdy kat. C', 'driving licence C'],
  },
  {
    type: 'emergency vehicle permit',
    name: { pl: 'Pojazdy uprzywilejowane', en: 'Emergency-vehicle permit' },
    aliases: ['zezwolenie na pojazdy uprzywilejowane'],
    validityYears: 5,
  },
];

/** Two spellings are the same type if they differ only in case, spacing or diacritics. */
export function getTypeKey(type: string) {
  return foldText(type).replace(/\s/g, '');
}

const catalogueByKey = new Map(
  CATALOGUE.flatMap((entry) =>
    [entry.type, entry.name.pl, entry.name.en, ...entry.aliases].map(
      (spelling) => [getTypeKey(spelling), entry] as const,
    ),
  ),
);

/** Returns the catalogue type that `text` names, or else `text` with single spaces. */
export function normalizeType(text: string) {
  return catalogueByKey.get(getTypeKey(text))?.type ?? text.trim().replace(/\s+/g, ' ');
}

export function getTypeName(type: string): LocalizedText {
  return catalogueByKey.get(getTypeKey(type))?.name ?? { pl: type, en: type };
}

/** Keeps the first spelling of each type. */
export function removeDuplicateTypes(types: string[]) {
  const keys = types.map(getTypeKey);
  return types.filter((type, index) => keys.indexOf(getTypeKey(type)) === index);
}
