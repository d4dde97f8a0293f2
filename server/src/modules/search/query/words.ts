/** Lower case without diacritics. Unicode has no decomposition for "ł". */
export function foldText(text: string) {
  return text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ł', 'l');
}

/** The counterpart of the SQL function `split_words`. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns a key under which differently spelled forms of one name are equal. */
export function getNameKey(name: string) {
  return splitWords(name).join(' ');
}
