/** Names that start with one of these nouns are not an "ulica". */
const ROAD_NOUNS: Partial<Record<string, string>> = {
  aleja: 'w aleję',
  aleje: 'w aleje',
  autostrada: 'na autostradę',
  bulwar: 'na bulwar',
  droga: 'w drogę',
  most: 'na most',
  obwodnica: 'na obwodnicę',
  osiedle: 'w osiedle',
  plac: 'na plac',
  rondo: 'na rondo',
  rynek: 'na rynek',
  szosa: 'w szosę',
  trasa: 'na trasę',
};

/** A speech engine reads the day in "3 Maja" as a cardinal number. */
const ORDINAL_DAYS: Partial<Record<string, string>> = {
  1: 'Pierwszego',
  3: 'Trzeciego',
  11: 'Jedenastego',
};

/** Only endings that the genitive of a surname, such as "Chopina" or "Kopernika", seldom has. */
const FEMININE_ADJECTIVE =
  /(owa|ska|cka|dzka|[^aeiouy]na|[^aeiouy]nia|lona|[lż]ana|iana)$|^(biała|cicha|długa|dobra|górna|krótka|krzywa|mała|miła|prosta|stara|szeroka|wesoła|wielka|wysoka|złota)$/i;

/** Turns "Lipowa" into "w ulicę Lipową", as it is spoken after "skręć w prawo". */
export function toPolishStreetPhrase(streetName: string): string {
  const [firstWord = '', ...otherWords] = streetName.split(' ');
  const nounPhrase = ROAD_NOUNS[firstWord.toLowerCase()];
  const words = nounPhrase ? otherWords : [ORDINAL_DAYS[firstWord] ?? firstWord, ...otherWords];
  const isAdjectival = words.every((word) => FEMININE_ADJECTIVE.test(word));
  const declinedWords = isAdjectival ? words.map((word) => word.replace(/a$/, 'ą')) : words;
  return [nounPhrase ?? 'w ulicę', ...declinedWords].join(' ');
}
