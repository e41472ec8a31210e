const ASCII_CHAR_COUNT = 128;
export const ZERO_CHAR_CODE = '0'.charCodeAt(0);
/** The collator splits a longer number. */
const MAX_NUMBER_DIGITS = 254;

export const compareBaseLetters = new Intl.Collator('en', { sensitivity: 'base' }).compare;
const compareByCollator = new Intl.Collator('en', { numeric: true }).compare;

/** By ASCII code: the collator's order without letter case. NaN for the control characters, which it ignores. */
function rankAsciiCharacters(): Float64Array {
  const ranks = new Float64Array(ASCII_CHAR_COUNT).fill(NaN);
  const characters = Array.from(ranks.keys(), (charCode) => String.fromCharCode(charCode))
    .filter((character) => compareBaseLetters(character, '') !== 0)
    .sort(compareBaseLetters);
  for (const character of characters)
    ranks[character.charCodeAt(0)] = characters.findIndex(
      (other) => other.toLowerCase() === character.toLowerCase(),
    );
  return ranks;
}

const ASCII_RANKS = rankAsciiCharacters();

export function isDigit(charCode: number): boolean {
  return charCode >= ZERO_CHAR_CODE && charCode <= ZERO_CHAR_CODE + 9;
}

/** 0, a control character, outside `text`. Reading there would deoptimise the caller. */
function getCharCode(text: string, index: number): number {
  return index >= 0 && index < text.length ? text.charCodeAt(index) : 0;
}

/** The index after the digits from `start` on. NaN if the number may go on in the digits of another script. */
function skipDigits(text: string, start: number): number {
  let end = start;
  let charCode = getCharCode(text, end);
  while (isDigit(charCode)) charCode = getCharCode(text, ++end);
  return charCode < ASCII_CHAR_COUNT && end <= MAX_NUMBER_DIGITS ? end : NaN;
}

/** The collator's order, if ASCII characters or numbers decide it where the texts first differ. Otherwise 0 or NaN. */
function compareAtFirstDifference(left: string, right: string): number {
  const sharedLength = Math.min(left.length, right.length);
  let index = 0;
  while (index < sharedLength && left.charCodeAt(index) === right.charCodeAt(index)) index++;
  let numberStart = index;
  while (isDigit(getCharCode(left, numberStart - 1))) numberStart--;
  const leftCode = getCharCode(left, index);
  const rightCode = getCharCode(right, index);
  if ((leftCode | rightCode | getCharCode(left, numberStart - 1)) >= ASCII_CHAR_COUNT) return NaN;

  const isInNumber =
    numberStart < index ? isDigit(leftCode) || isDigit(rightCode) : isDigit(leftCode) && isDigit(rightCode);
  if (!isInNumber) return ASCII_RANKS[leftCode]! - ASCII_RANKS[rightCode]!;
  const lengthDifference = skipDigits(left, index) - skipDigits(right, index);
  if (lengthDifference === 0) return leftCode - rightCode;
  const isPadded =
    left.charCodeAt(numberStart) === ZERO_CHAR_CODE || right.charCodeAt(numberStart) === ZERO_CHAR_CODE;
  return isPadded ? NaN : lengthDifference;
}

/**
 * Alphabetical, with "Store 2" before "Store 10". The locale is fixed, so every user gets one order. The collator
 * is slow, so it gets only the pairs that need it.
 */
export function compareAlphabetically(left: string, right: string): number {
  return compareAtFirstDifference(left, right) || compareByCollator(left, right);
}
