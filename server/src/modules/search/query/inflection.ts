/** Endings of a folded nominative, and what replaces them in the locative. */
const LOCATIVE_RULES: [RegExp, string[]][] = [
  [/a$/, ['ej', 'iej', 'ie', 'e', 'i', 'y']],
  [/(?<=i)a$/, ['']],
  [/ja$/, ['i']],
  [/ka$/, ['ce']],
  [/ga$/, ['dze']],
  [/cha$/, ['sze']],
  [/[aeiy]$/, ['ach']],
  [/e$/, ['u', 'ym', 'em', 'm', 'ych', 'ch']],
  [/(?<=[iy])$/, ['m']],
  [/(?<![aeiy])o?$/, ['u', 'iu', 'ie', 'e', 'i', 'y']],
  [/r[ao]?$/, ['rze']],
  [/t[ao]?$/, ['cie']],
  [/d[ao]?$/, ['dzie']],
  // The mobile "e": Siedlec, Siedlcu; Wieś, Wsi.
  [/i?e([^aeiouy])$/, ['$1u', '$1iu', '$1ie', '$1i']],
  [/iasto$/, ['iescie']],
  [/jazd$/, ['jezdzie']],
  [/(?<=.)las$/, ['lesie']],
  [/kosciol$/, ['kosciele']],
  [/ystok$/, ['ymstoku']],
  [/ystaw$/, ['ymstawie']],
];

const CUT_LENGTHS = [1, 2, 3, 4];
const MIN_STEM_LENGTH = 3;
const NOMINATIVE_ENDINGS = ['', 'a', 'e', 'i', 'o', 'y', 'ka', 'ga', 'ec', 'iec', 'ek', 'to', 'ta'];

function isFormOfWord(word: string, nominative: string) {
  if (word === nominative) return true;
  return (
    word[0] === nominative[0] &&
    LOCATIVE_RULES.some(
      ([ending, replacements]) =>
        ending.test(nominative) &&
        replacements.some((replacement) => nominative.replace(ending, replacement) === word),
    )
  );
}

/**
 * Tells whether the folded `words` are a place name or its locative ("stalowej woli" for "stalowa
 * wola"). The rules also produce forms that do not exist, so they can compare but not decline.
 */
export function isFormOfName(words: string[], nominativeWords: string[]) {
  return (
    words.length > 0 &&
    words.length === nominativeWords.length &&
    words.every((word, index) => isFormOfWord(word, nominativeWords[index] ?? ''))
  );
}

/** Returns the possible nominatives of the folded `word`, if it is a locative. Most do not exist. */
export function listNominatives(word: string) {
  const stems = CUT_LENGTHS.map((length) => word.slice(0, -length)).filter(
    (stem) => stem.length >= MIN_STEM_LENGTH,
  );
  return stems
    .flatMap((stem) => NOMINATIVE_ENDINGS.map((ending) => stem + ending))
    .filter((nominative) => nominative !== word && isFormOfWord(word, nominative));
}
