import type { AddressRequest } from './house-numbers.ts';
import type { Place } from './places.ts';
import { expandAbbreviations } from './query/abbreviations.ts';
import { isFormOfName } from './query/inflection.ts';
import { OPTIONAL_STREET_WORDS, STREET_TYPES } from './query/optional-words.ts';
import { isNumberToken, splitAddressTokens } from './query/parse-address.ts';

const DATE_OR_TIME_PATTERN =
  /\b\d{1,4}[./-]\d{1,2}[./-]\d{2,4}\b|\b\d{1,2}(?::\d{2}){1,2}\b|\b\d{7,}/g;
/** After these words, a locality names a unit or the alerted brigade, not the scene. */
const UNIT_WORDS = new Set(['gm', 'gmina', 'pow', 'powiat', 'osp', 'jrg', 'psp', 'sk', 'skkp']);
const LOCATIVE_PREPOSITIONS = new Set(['w', 'we']);
/** Not for localities: "na łące" and "przy drodze" describe a scene, and also fit village names. */
const STREET_PREPOSITIONS = new Set(['na', 'przy', 'ul', 'ulicy']);

/** An occurrence of a place's name in a message. */
interface Mention extends AddressRequest {
  wordCount: number;
  previousToken: string;
}

export function splitMessageTokens(text: string) {
  return splitAddressTokens(text.replace(DATE_OR_TIME_PATTERN, ' , '));
}

/** A street is recognised by the end of its name, after its type and its patron's first name. */
function getRequiredWords(place: Place) {
  const nameWords = expandAbbreviations(place.nameWords);
  if (place.kind === 'locality') return nameWords;
  const omittedIndex = nameWords.findLastIndex((word) => OPTIONAL_STREET_WORDS.has(word));
  const words = nameWords.slice(omittedIndex + 1);
  // "Jana Pawła II" is not mentioned by every "II".
  return words.join('').length > 3 ? words : nameWords.filter((word) => !STREET_TYPES.has(word));
}

function listMentions(tokens: string[], place: Place): Mention[] {
  const nameWords = getRequiredWords(place);
  return tokens.flatMap((_, index) => {
    const words = tokens.slice(index, index + nameWords.length);
    const previousToken = tokens[index - 1] ?? '';
    const isInflected =
      LOCATIVE_PREPOSITIONS.has(previousToken) ||
      (place.kind === 'street' && STREET_PREPOSITIONS.has(previousToken));
    const isMatch = isInflected
      ? isFormOfName(words, nameWords)
      : words.length > 0 && words.join(' ') === nameWords.join(' ');
    if (!isMatch || UNIT_WORDS.has(previousToken)) return [];
    const nextToken = tokens[index + nameWords.length] ?? '';
    const houseNumber = isNumberToken(nextToken) ? nextToken.toUpperCase() : undefined;
    return { place, houseNumber, previousToken, wordCount: nameWords.length };
  });
}

/** A house number counts most, then the longer name. The sort keeps nearer places first. */
function selectBestMention(mentions: Mention[]) {
  const getScore = ({ houseNumber, wordCount }: Mention) => (houseNumber ? 10 : 0) + wordCount;
  return mentions.toSorted((left, right) => getScore(right) - getScore(left))[0];
}

/**
 * Selects the address that the message `tokens` name, among `places` sorted by distance. When the
 * message names a locality, streets of other localities are ignored.
 */
export function selectMentionedAddress(
  tokens: string[],
  places: Place[],
): AddressRequest | undefined {
  const expandedTokens = expandAbbreviations(tokens);
  const mentions = places.flatMap((place) => listMentions(expandedTokens, place));
  const streets = mentions.filter(({ place }) => place.kind === 'street');
  const localities = mentions.filter(
    ({ place, previousToken }) => place.kind === 'locality' && !STREET_TYPES.has(previousToken),
  );
  const localityIds = new Set(localities.map(({ place }) => place.id));
  return (
    selectBestMention(streets.filter(({ place }) => localityIds.has(place.localityId))) ??
    selectBestMention(localities) ??
    selectBestMention(
      streets.filter((street) => street.houseNumber ?? STREET_TYPES.has(street.previousToken)),
    )
  );
}
