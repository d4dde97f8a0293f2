import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { listNominatives } from './query/inflection.ts';
import type { AddressQuery } from './query/parse-address.ts';
import { buildTextArray } from './text-array.ts';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 24;
const MAX_CORRECTED_WORD_COUNT = 5;

export interface SpelledQuery extends Omit<AddressQuery, 'words'> {
  /** For each typed word, the spellings of which one must match. */
  spellings: string[][];
  isCorrected: boolean;
}

export function buildPrefixCondition(column: SQL, spellings: string[][]) {
  const conditions = spellings.map((words) => sql`${column} && ${buildTextArray(words)}`);
  return sql.join(conditions, sql` and `);
}

/** Returns every string that one deletion, transposition, replacement or insertion produces. */
export function listSingleEdits(word: string) {
  const edits = [...word].flatMap((character, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    return [
      head + tail,
      head + tail.slice(0, 1) + character + tail.slice(1),
      ...ALPHABET.flatMap((letter) => [head + letter + tail, head + letter + character + tail]),
    ];
  });
  return [...new Set([...edits, ...ALPHABET.map((letter) => word + letter)])];
}

function listSpellings(word: string) {
  const isCorrected = word.length >= MIN_CORRECTED_LENGTH && word.length <= MAX_CORRECTED_LENGTH;
  return isCorrected ? [...listSingleEdits(word), ...listNominatives(word)] : [word];
}

async function findKnownPrefixes(executor: Executor, prefixes: string[]) {
  const { rows } = await executor.execute<{ prefix: string }>(
    sql`select prefix from search_vocabulary where prefix = any(${buildTextArray(prefixes)})`,
  );
  return new Set(rows.map(({ prefix }) => prefix));
}

/**
 * Returns the indexed spellings within one typo of each word, and its nominatives. While some
 * word is unknown, known words stay as typed, so that a correct locality is not replaced.
 */
export async function correctSpelling(executor: Executor, words: string[]) {
  if (words.length > MAX_CORRECTED_WORD_COUNT) return undefined;
  const knownWords = await findKnownPrefixes(executor, words);
  const hasUnknownWord = words.some((word) => !knownWords.has(word));
  const candidates = words.map((word) =>
    hasUnknownWord && knownWords.has(word) ? [word] : listSpellings(word),
  );
  const knownCandidates = await findKnownPrefixes(executor, candidates.flat());
  const spellings = candidates.map((list) => list.filter((word) => knownCandidates.has(word)));
  return spellings.every((list) => list.length > 0) ? spellings : undefined;
}
