/** Lower case without diacritics. U+00C0–U+1FFF keeps the letters of other alphabets. */
export function listFoldedWords(text: string): string[] {
  return text
    .toLowerCase()
    .replaceAll('ł', 'l')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .split(/[^a-z0-9\u00c0-\u1fff]+/);
}

/** The items in whose text each word of `searchText` starts a word: "luk" finds "Jan Łukasik". */
export function filterByWordPrefixes<Item>(
  items: Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const prefixes = listFoldedWords(searchText);
  return items.filter((item) => {
    const words = listFoldedWords(getText(item));
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}
