import type { IncidentClass } from './tables.ts';

/** The first match wins: "Ćwiczenia: pożar lasu" is an exercise. AF is known only afterwards. */
const CLASS_PATTERNS: [IncidentClass, RegExp][] = [
  ['C', /^(cwiczeni|manewry|exercise|drill)/],
  ['PZR', /\bpzr\b|zabezpieczenie rejonu|area cover|standby/],
  ['MZ', /^mz\b/],
  ['P', /^p(\s|$)|\bpozar(u|y|em|ze)?\b|pali sie|\bplon(ie|a|ac\w+)\b|\bsadz[aey]\b|\bfire\b/],
];

/** Whatever is not recognized is a local hazard (MZ), as in the fire service's own classification. */
export function deriveIncidentClass(text: string): IncidentClass {
  const foldedText = text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Diacritic}/gu, '')
    .replaceAll('ł', 'l');
  return CLASS_PATTERNS.find(([, pattern]) => pattern.test(foldedText))?.[0] ?? 'MZ';
}
