const NARROW_CHARACTER = /[\s.,:;'’!|ijlI()]/;
const WIDE_CHARACTER = /[mwMW%@\u1100-\u11ff\u2e80-\uffff]/;

function getCharacterWidth(character: string): number {
  if (NARROW_CHARACTER.test(character)) return 0.32;
  if (WIDE_CHARACTER.test(character)) return 1;
  return /[a-z]/.test(character) ? 0.58 : 0.68;
}

/** A slight overestimate of the width of `text` in Inter. React Native cannot measure text before layout. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return Math.ceil(width * fontSize);
}

export function estimateMaxTextWidth(texts: readonly string[], fontSize: number): number {
  return Math.max(0, ...texts.map((text) => estimateTextWidth(text, fontSize)));
}
