/** Inter SemiBold's advance widths divided by the font size, rounded up. */
const CHARACTER_CLASSES = [
  { pattern: /[ıijlIİ.,:'·\u00a0]/, width: 0.3 },
  { pattern: /[frt()]/, width: 0.4 },
  { pattern: /[mwMW%@]/, width: 0.94 },
  { pattern: /[a-zçğöşüâîû]/, width: 0.6 },
];
/** The width ratio of capitals, digits and symbols. */
const DEFAULT_CHARACTER_WIDTH = 0.68;

export const MAX_FONT_SCALE = 2;

function estimateWordWidth(word: string): number {
  let width = 0;
  for (const character of word) {
    const characterClass = CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character));
    width += characterClass?.width ?? DEFAULT_CHARACTER_WIDTH;
  }
  return width;
}

/** Returns the width that `text` needs so that no line breaks inside a word. */
export function estimateLongestWordWidth(text: string, fontSize: number): number {
  return fontSize * Math.max(...text.split(/[ \n]/).map(estimateWordWidth));
}

/** Returns the largest font scale, from 1 to 2, at which each word of `text` fits `lineWidth`. */
export function getFittingFontScale(text: string, fontSize: number, lineWidth: number): number {
  const scale = lineWidth / estimateLongestWordWidth(text, fontSize);
  return Math.max(1, Math.min(MAX_FONT_SCALE, scale));
}
