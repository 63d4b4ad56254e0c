import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

import type { Language } from "./text";

/** An ISO time, a `YYYY-MM-DD` day, or epoch milliseconds. It is always shown in Istanbul time. */
export type Moment = string | number;

const ISTANBUL_OFFSET_MILLISECONDS = 3 * 60 * 60 * 1000;
const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;
const LOCALES = { tr: "tr-TR", en: "en-GB" };
const DATE_STYLES = {
  time: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
  dayMonth: { day: "numeric", month: "short" },
  date: { day: "numeric", month: "short", year: "numeric" },
  longDate: { day: "numeric", month: "long", year: "numeric" },
  weekday: { day: "numeric", month: "long", weekday: "long" },
  month: { month: "long" },
  monthYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES | "dateTime";

// Cached, because constructing an `Intl.DateTimeFormat` is slow on Android.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(moment: Moment, language: Language, style: DateStyle = "date"): string {
  if (style === "dateTime") {
    return `${formatDate(moment, language)} ${formatDate(moment, language, "time")}`;
  }
  const key = `${language}/${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], {
      ...DATE_STYLES[style],
      timeZone: "Europe/Istanbul",
    });
  formatters.set(key, formatter);
  return formatter.format(new Date(moment));
}

/** Returns the `YYYY-MM-DD` day in Istanbul, which has no daylight saving time. */
export function getIstanbulDay(moment: Moment): string {
  const shifted = new Date(moment).getTime() + ISTANBUL_OFFSET_MILLISECONDS;
  return new Date(shifted).toISOString().slice(0, 10);
}

export function shiftDay(day: string, dayCount: number): string {
  return formatISO(addDays(parseISO(day), dayCount), { representation: "date" });
}

/**
 * Returns the day count from `fromDay` to `toDay`. Both parse as UTC midnight, so it is an integer.
 */
export function countDays(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MILLISECONDS;
}

export function formatCountdown(totalSeconds: number): string {
  const parts = [Math.floor(totalSeconds / 60), totalSeconds % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}
