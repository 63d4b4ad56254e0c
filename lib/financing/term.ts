export const MAX_TERM_MONTHS = 120;

/** Returns null unless `text` is a whole number of months that the API accepts. */
export function parseTermMonths(text: string): number | null {
  const months = /^[0-9]+$/.test(text.trim()) ? Number(text) : 0;
  return months >= 1 && months <= MAX_TERM_MONTHS ? months : null;
}
