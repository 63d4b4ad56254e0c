import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";
import type { Language } from "@/utils/text";

export const MAX_MONTHLY_PERCENT = 20;

export function parsePositiveAmount(text: string, language: Language): string | null {
  const amount = parseAmount(text, language);
  return amount !== null && new Decimal(amount).greaterThan(0) ? amount : null;
}

/** Parses `3,99`, `3.99%` or `%3,99` as the ratio `"0.0399"`. A rate has no group separators. */
export function parseMonthlyRate(text: string): string | null {
  const number = text.replace(/[\s%]/g, "").replace(",", ".");
  if (!/^([0-9]+\.?[0-9]{0,4}|\.[0-9]{1,4})$/.test(number)) return null;
  const percent = new Decimal(number);
  return percent.lessThanOrEqualTo(MAX_MONTHLY_PERCENT) ? percent.dividedBy(100).toFixed() : null;
}
