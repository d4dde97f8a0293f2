/** Abbreviations that people type and the sources spell out, with the folded words they stand for. */
const EXPANSIONS = new Map([
  ['ak', ['armii', 'krajowej']],
  ['bch', ['batalionow', 'chlopskich']],
  ['jp', ['jana', 'pawla']],
  ['ken', ['komisji', 'edukacji', 'narodowej']],
  ['nmp', ['najswietszej', 'maryi', 'panny']],
  ['nsz', ['narodowych', 'sil', 'zbrojnych']],
  ['pck', ['polskiego', 'czerwonego', 'krzyza']],
  ['wp', ['wojska', 'polskiego']],
  ['zwm', ['zwiazku', 'walki', 'mlodych']],
  // A prefix, which fits both Powstańców Wielkopolskich and Środa Wielkopolska.
  ['wlkp', ['wielkopolsk']],
]);

export function expandAbbreviations(words: string[]) {
  return words.flatMap((word) => EXPANSIONS.get(word) ?? word);
}

/** Pairs an abbreviation with each word of its expansion, because "ak" also starts "Akacjowa". */
export function listTypedSpellings(words: string[]) {
  return words.flatMap(
    (word) => EXPANSIONS.get(word)?.map((expandedWord) => [word, expandedWord]) ?? [[word]],
  );
}
