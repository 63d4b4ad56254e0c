import DefaultDecimal from "decimal.js";

import type { Language } from "./text";

/** The default precision of 20 digits would round the product of a large amount and a rate. */
export const Decimal = DefaultDecimal.clone({ precision: 40 });

export type Currency = "TRY" | "USD" | "EUR" | "XAU" | "XAG";

export const SEPARATORS = {
  tr: { group: ".", decimal: "," },
  en: { group: ",", decimal: "." },
} as const;

const SYMBOLS: Partial<Record<Currency, string>> = { TRY: "₺", USD: "$", EUR: "€" };
const GRAM_UNITS = { tr: "gr", en: "g" };
const MINUS = "−";

/** Returns the prefix and suffix of an amount: a symbol for a currency, a unit for a metal. */
export function getCurrencyAffixes(currency: Currency, language: Language) {
  const symbol = SYMBOLS[currency];
  return { prefix: symbol ?? "", suffix: symbol ? "" : `\u00a0${GRAM_UNITS[language]}` };
}

export function groupDigits(digits: string, language: Language): string {
  return digits.replace(/\B(?=([0-9]{3})+$)/g, SEPARATORS[language].group);
}

/** Formats a decimal string without ever turning it into a float. */
export function formatNumber(value: string, language: Language, decimalPlaces = 2): string {
  const rounded = new Decimal(value).toDecimalPlaces(decimalPlaces);
  const [whole = "0", fraction] = rounded.abs().toFixed(decimalPlaces).split(".");
  const sign = rounded.lessThan(0) ? MINUS : "";
  const decimals = fraction ? SEPARATORS[language].decimal + fraction : "";
  return sign + groupDigits(whole, language) + decimals;
}

export interface MoneyFormatOptions {
  /** Shows a plus before a positive amount. */
  signed?: boolean;
  decimalPlaces?: number;
}

export function formatMoney(
  amount: string,
  currency: Currency,
  language: Language,
  { signed = false, decimalPlaces = 2 }: MoneyFormatOptions = {},
): string {
  const value = new Decimal(amount);
  const positiveSign = signed && value.greaterThan(0) ? "+" : "";
  const sign = value.lessThan(0) ? MINUS : positiveSign;
  const { prefix, suffix } = getCurrencyAffixes(currency, language);
  return sign + prefix + formatNumber(value.abs().toFixed(), language, decimalPlaces) + suffix;
}

/** `ratio` 0.025 gives `%2,5` in Turkish and `2.5%` in English. */
export function formatPercent(ratio: string, language: Language, maxDecimalPlaces = 2): string {
  const percent = new Decimal(ratio).times(100).toDecimalPlaces(maxDecimalPlaces);
  const number = formatNumber(percent.abs().toFixed(), language, percent.decimalPlaces());
  const sign = percent.lessThan(0) ? MINUS : "";
  return language === "tr" ? `${sign}%${number}` : `${sign}${number}%`;
}

export function sumAmounts(amounts: string[]): string {
  return amounts.reduce((total, amount) => total.plus(amount), new Decimal(0)).toFixed(2);
}
