import { Decimal, groupDigits, SEPARATORS } from "./money";
import type { Language } from "./text";

const MAX_WHOLE_DIGIT_COUNT = 15;
const CURRENCY_MARKS = /[\s₺$€]|TRY|TL|USD|EUR|GR?/gi;

/**
 * Reads a typed or pasted amount and returns it as `"1250.75"`, or null if it is not an amount or
 * is ambiguous. Either separator can mark the decimals, because keypads offer only one of them.
 */
export function parseAmount(text: string, language: Language): string | null {
  const match = /^([0-9.,]*?)(?:[.,]([0-9]{0,2}))?$/.exec(text.replace(CURRENCY_MARKS, ""));
  const [, whole = "", fraction] = match ?? [];
  if (!match || !(whole || fraction)) return null;

  const groups = whole.split(/[.,]/);
  if (groups.length > 1) {
    if (!/^[1-9][0-9]{0,2}([.,])[0-9]{3}(\1[0-9]{3})*$/.test(whole)) return null;
    // In Turkish, `990,098` could be English digit grouping or three decimal places.
    const isAmbiguous = groups.length === 2 && fraction === undefined;
    if (isAmbiguous && whole.includes(SEPARATORS[language].decimal)) return null;
  }
  const digits = groups.join("");
  if (digits.length > MAX_WHOLE_DIGIT_COUNT) return null;
  return new Decimal(`${digits || 0}.${fraction || 0}`).toFixed(2);
}

/** `parseAmount` for a unit price, which can have four decimals. */
export function parsePrice(text: string, language: Language): string | null {
  const match = /^(.*([.,])[0-9]{2})([0-9]{1,2})$/.exec(text.replace(CURRENCY_MARKS, ""));
  const [, amountText = "", separator, extraDigits = ""] = match ?? [];
  // Three digits after the language's group separator are thousands.
  const hasExtraDecimals = extraDigits.length === 2 || separator === SEPARATORS[language].decimal;
  if (!hasExtraDecimals) return parseAmount(text, language);
  const amount = parseAmount(amountText, language);
  return amount && amount + extraDigits;
}

/**
 * Regroups the digits after a keystroke. Any other edit, such as a paste or a typed group
 * separator, is returned unchanged for `parseAmount`. `unformatted` is the previous keystroke's
 * text before regrouping: during fast typing, a native input discards the regrouped value, so the
 * next keystroke edits `unformatted` instead.
 */
export function formatAmountInput(
  previous: string,
  next: string,
  language: Language,
  unformatted = previous,
): string {
  const isKeystroke = [previous, unformatted].some(
    (text) => isDigitInsertion(text, next) || isDeletion(text, next),
  );
  const isPreviousGrouped = regroupDigits(previous, language) === previous;
  return isKeystroke && isPreviousGrouped ? (regroupDigits(next, language) ?? next) : next;
}

function regroupDigits(text: string, language: Language): string | null {
  const { group, decimal } = SEPARATORS[language];
  const [whole = "", ...decimals] = text.split(decimal);
  const digits = whole.split(group).join("");
  return /^[0-9]*$/.test(digits)
    ? [groupDigits(digits, language), ...decimals].join(decimal)
    : null;
}

function findRemovedCharacter(longer: string, shorter: string): string | undefined {
  return [...longer].find(
    (_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
}

function isDigitInsertion(previous: string, next: string): boolean {
  return /[0-9]/.test(findRemovedCharacter(next, previous) ?? "");
}

function isDeletion(previous: string, next: string): boolean {
  return findRemovedCharacter(previous, next) !== undefined;
}
