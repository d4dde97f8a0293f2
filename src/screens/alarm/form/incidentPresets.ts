import type { TFunction } from 'i18next';

import type { Alarm } from '@/models/alarm';
import { listFoldedWords } from '@/models/textSearch';

type IncidentClass = Alarm['incidentClass'];

/** Shorter words of a preset are prepositions. */
const MIN_KEYWORD_LENGTH = 4;

/** AF, a false alarm, is known only afterwards and so cannot be dispatched. */
const CLASS_PRESETS = {
  P: ['buildingFire', 'chimneyFire', 'carFire', 'grassFire', 'forestFire'],
  MZ: [
    'accident',
    'collision',
    'oilSpill',
    'fallenTree',
    'flooding',
    'medical',
    'police',
    'search',
  ],
  C: ['exercise'],
  PZR: ['standby'],
  AF: [],
} as const;
export const DISPATCHED_CLASSES = ['P', 'MZ', 'C', 'PZR'] as const;

export function listPresets(incidentClass: IncidentClass, t: TFunction): string[] {
  return CLASS_PRESETS[incidentClass].map((name) => t(`alarm.types.${name}`));
}

/** The class with a preset that contains the first word of `type`: MZ for "Wypadek na DK42". */
export function findPresetClass(type: string, t: TFunction): IncidentClass | undefined {
  const [firstWord = ''] = listFoldedWords(type.trim());
  if (firstWord.length < MIN_KEYWORD_LENGTH) return undefined;
  return DISPATCHED_CLASSES.find((incidentClass) =>
    listPresets(incidentClass, t).flatMap(listFoldedWords).includes(firstWord),
  );
}
