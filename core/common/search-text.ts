const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and an accent, and the final sigma. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes letter case and accents, so that "sao" finds "São Paulo". */
export function foldSearchText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Removes letter case only. In capitals "ß" equals "ss", and a final sigma any other. */
export function foldLetterCase(text: string): string {
  return text.toUpperCase().replaceAll('İ', 'I').replaceAll('ẞ', 'SS');
}
