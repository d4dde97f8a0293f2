import { STREET_TYPES } from './optional-words.ts';
import { foldText, splitWords } from './words.ts';

const MAX_TOKEN_COUNT = 12;

const POSTCODE_PATTERN = /\b\d{2}-\d{3}\b/g;
const APARTMENT_PATTERN = /(?<=\d(?: ?[a-z])?)[\s,]+(?:m|lok|lokal)\.?\s*\d+\b(?![a-z])/g;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)-?(?:go|ego)\b/g;
/** "JPII" and "JP2" are "JP II". With a space, the 2 can be a house number. */
const JOINED_POPE_NAME_PATTERN = /\bjp(?:ii|2)\b/g;
const NUMBER_LABEL_PATTERN = /\b(?:nr|numer)\b/g;
/** The unit's name ends before a street type, or before a word that a house number follows. */
const AREA_PATTERN =
  /\b(?:gm|gmina|pow|powiat|woj|wojewodztwo)[.\s]+([a-z][a-z-]*(?:\s+(?!(?:ul|ulica|al|os|pl|gm|pow|woj)\b|[a-z-]+\s+\d+(?![\d-]))[a-z-]+)*)/g;
const POST_TOWN_PATTERN = /\b\d{2}-\d{3}\s+[^,\d]+(?=,|$)/;
/** A letter after a space belongs to the number only up to "f": others start the next word. */
const TOKEN_PATTERN = /\d{1,6}(?:(?: ?[a-f]|[a-z])(?![a-z]))?(?:\/\d{1,4}[a-z]?\b)?|[a-z]+/g;

const ARABIC_NUMERALS = new Map(Object.entries({ i: '1', ii: '2', iii: '3', iv: '4' }));

export interface AddressQuery {
  /** Each of these must start a word of the result. */
  words: string[];
  /** House numbers, or parts of a name such as "1 Maja". */
  numbers: string[];
  /** Street types, such as "plac". They affect only the ranking. */
  streetTypes: string[];
  /** The words after "gm." or "pow.". They affect only the ranking. */
  areaWords: string[];
}

export const isNumberToken = (token: string) => /^\d/.test(token);

/** Returns the folded words and numbers of `text`, without postcodes and apartment numbers. */
export function splitAddressTokens(text: string) {
  const addressText = foldText(text)
    .replace(POSTCODE_PATTERN, ' ')
    .replace(JOINED_POPE_NAME_PATTERN, 'jp ii')
    .replace(APARTMENT_PATTERN, ' ')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(NUMBER_LABEL_PATTERN, ' ');
  return (addressText.match(TOKEN_PATTERN) ?? []).map((token) => token.replace(' ', ''));
}

export function parseAddressQuery(text: string): AddressQuery {
  const foldedText = foldText(text);
  const areaWords = [...foldedText.matchAll(AREA_PATTERN)].flatMap(([, name = '']) =>
    splitWords(name),
  );
  const tokens = splitAddressTokens(foldedText.replace(AREA_PATTERN, ' ')).slice(
    0,
    MAX_TOKEN_COUNT,
  );
  const typedWords = tokens.filter((token) => !isNumberToken(token));
  const nameWords = typedWords.filter((word) => !STREET_TYPES.has(word));
  return {
    // On its own, "al" is the start of a name such as Aleksandrów, and "gmina X" asks for X.
    words: [nameWords, typedWords].find((words) => words.length > 0) ?? areaWords,
    numbers: tokens.filter(isNumberToken),
    streetTypes: typedWords.flatMap((word) => STREET_TYPES.get(word) ?? []),
    areaWords,
  };
}

/**
 * Returns the first typed number that is not part of the place's name, as in "1 Maja 5a" and
 * "Jana Pawła 2 15". A lone number is never taken for the name's Roman numeral.
 */
export function getHouseNumber(numbers: string[], nameWords: string[]) {
  const remainingNumbers = [...numbers];
  for (const word of nameWords) {
    const arabicNumeral = numbers.length > 1 ? ARABIC_NUMERALS.get(word) : undefined;
    const index = remainingNumbers.indexOf(arabicNumeral ?? word);
    if (index >= 0) remainingNumbers.splice(index, 1);
  }
  return remainingNumbers[0]?.toUpperCase();
}

/** A rural postal address ends in the town of its post office: "Łąkie 12, 98-355 Działoszyn". */
export function removePostTown(text: string) {
  return text.replace(POST_TOWN_PATTERN, ' ');
}
