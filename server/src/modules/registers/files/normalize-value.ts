const EMPTY_VALUE_PATTERN = /^(?:[-–—?]*|brak|b\.?d\.?|n\/?a|#n\/[ad]!?|null)$/i;

/** Collapses whitespace and invisible characters. Returns undefined for "", "-", "brak" and the like. */
export function normalizeValue(text: string) {
  const value = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return EMPTY_VALUE_PATTERN.test(value) ? undefined : value;
}
