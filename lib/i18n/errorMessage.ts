import { ApiError, NetworkError, NotExecutedError } from "@/lib/api/errors";
import { usePreferences } from "@/lib/preferences";
import { formatDate } from "@/utils/dates";
import { type Currency, formatMoney, formatNumber } from "@/utils/money";
import type { Language } from "@/utils/text";

import { i18n } from ".";
import { tr } from "./tr";

/**
 * Translates an error for the user. An API error is looked up by its `errorCode` in the `errors`
 * of every domain. Its text can use the problem's `values`, `attemptsLeft`, `retryAfterSeconds`
 * and `lockedUntil`. When `values` has a `currency`, its amounts are formatted as money, and a
 * value whose name ends in `Count` is formatted as a number.
 */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return i18n.t("common.connectionFailed");
  if (error instanceof NotExecutedError) return i18n.t("common.outcome.notExecuted");
  const domain = error instanceof ApiError && findErrorDomain(error.problem.errorCode);
  if (!domain) return i18n.t("common.errors.internal_error");

  const { language } = usePreferences.getState();
  const { errorCode, values, attemptsLeft, retryAfterSeconds, lockedUntil } = error.problem;
  const translate = i18n.t as (key: string, options: object) => string;
  return translate(`${domain}.errors.${errorCode}`, {
    replace: {
      ...formatValues(values ?? {}, language),
      securityReason: translate(`auth.securityReasons.${values?.securityReason}`, {}),
      attemptsLeft,
      retryAfterSeconds,
      retryAfter: formatWait(retryAfterSeconds ?? 0),
      lockedUntil: lockedUntil && formatDate(lockedUntil, language, "dateTime"),
    },
  });
}

export function findErrorDomain(errorCode: string): string | undefined {
  return Object.entries(tr).find(([, messages]) => errorCode in messages.errors)?.[0];
}

function formatWait(seconds: number): string {
  return seconds > 90
    ? i18n.t("common.minutes", { value: Math.ceil(seconds / 60) })
    : i18n.t("common.seconds", { value: seconds });
}

function formatValues(values: Record<string, string>, language: Language) {
  const currency = values.currency as Currency | undefined;
  function formatValue(name: string, value: string): string {
    if (name.endsWith("Count")) return formatNumber(value, language, 0);
    const isAmount = currency && /^[0-9]+\.[0-9]{2}$/.test(value);
    return isAmount ? formatMoney(value, currency, language) : value;
  }
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, formatValue(name, value)]),
  );
}
