import { distance } from 'fastest-levenshtein';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { UserFacingError } from './errors';

export const MAX_NAME_LENGTH = 30;
const MAX_ABBREVIATION_LENGTH = 11;

export interface Named {
  readonly name: string;
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
// The zero-width joiner is absent on purpose: emoji sequences need it.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;

export function normalizeName(input: string): string {
  return input
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Two names with the same key are the same name. Upper-casing first folds ß and final sigma. */
export function getNameKey(input: string): string {
  return normalizeName(input).normalize('NFKC').toUpperCase().toLowerCase();
}

function getSearchKey(input: string): string {
  return getNameKey(input)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}

export function findByName<T extends Named>(items: Iterable<T>, name: string): T | undefined {
  const key = getNameKey(name);
  return [...items].find((item) => getNameKey(item.name) === key);
}

export function filterByName<T extends Named>(items: readonly T[], query: string): readonly T[] {
  const key = getSearchKey(query);
  return key === '' ? items : items.filter((item) => getSearchKey(item.name).includes(key));
}

/** Returns the user-facing reason why `input` cannot be a name beside `others`, if there is one. */
export function getNameError(input: string, others: Iterable<Named> = []): string | undefined {
  const codePointCount = Array.from(normalizeName(input)).length;
  if (codePointCount === 0) return 'Enter a name';
  if (codePointCount > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer`;
  const duplicate = findByName(others, input);
  return duplicate && `The name ${duplicate.name} is already taken`;
}

/** Returns the normalized name, or throws the reason why it is not allowed. */
export function parseName(input: string, others: Iterable<Named>): string {
  const nameError = getNameError(input, others);
  if (nameError) throw new UserFacingError(nameError);
  return normalizeName(input);
}

/** Appends a number to `name` if its key is in `takenKeys`. */
export function findFreeName(name: string, takenKeys: ReadonlySet<string>): string {
  let candidate = name;
  for (let number = 2; takenKeys.has(getNameKey(candidate)); number += 1) {
    const suffix = ` (${number})`;
    candidate =
      Array.from(name)
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('')
        .trim() + suffix;
  }
  return candidate;
}

export function compareNames(first: Named, second: Named): number {
  return collator.compare(first.name, second.name);
}

export function getInitials(name: string): string {
  const words = name.split(' ');
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map((word) => [...splitGraphemes(word)][0])
    .join('')
    .toUpperCase();
}

/** Short forms of a name, from the most readable to the most distinctive. */
export function listAbbreviations(name: string): string[] {
  const graphemes = [...splitGraphemes(name)];
  if (graphemes.length <= MAX_ABBREVIATION_LENGTH) return [name];
  const [firstWord = '', ...otherWords] = name.split(' ');
  const [lastInitial] = splitGraphemes(otherWords.at(-1) ?? '');
  return [
    ...(lastInitial && firstWord.length < MAX_ABBREVIATION_LENGTH
      ? [`${firstWord} ${lastInitial}`]
      : []),
    `${graphemes.slice(0, MAX_ABBREVIATION_LENGTH - 1).join('')}…`,
    `${graphemes.slice(0, 5).join('')}…${graphemes.slice(-4).join('')}`,
  ];
}

function areKeysSimilar(first: string, second: string): boolean {
  const shorterLength = Math.min(first.length, second.length);
  const maxDistance = shorterLength >= 8 ? 2 : shorterLength >= 3 ? 1 : 0;
  if (Math.abs(first.length - second.length) > maxDistance) return false;
  if (distance(first, second) > maxDistance) return false;
  // Users number names ("Sam 1", "Sam 2") precisely to distinguish two people.
  return first.replace(/\D/g, '') === second.replace(/\D/g, '');
}

/** Returns a lookup of the `items` whose names are probable misspellings of a given name. */
export function createSimilarNameFinder<T extends Named>(
  items: Iterable<T>,
): (name: string) => T[] {
  const entries = [...items].map((item) => ({ item, key: getSearchKey(item.name) }));
  return (name) => {
    const key = getSearchKey(name);
    return entries
      .filter((entry) => areKeysSimilar(entry.key, key))
      .map((entry) => entry.item)
      .filter((item) => getNameKey(item.name) !== getNameKey(name));
  };
}
