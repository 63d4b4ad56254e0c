import type { Duration } from "date-fns";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { sub } from "date-fns/sub";

import { getServerTime } from "@/lib/api/serverClock";
import type { Schemas } from "@/lib/api/types";
import { getIstanbulDay } from "@/utils/dates";

export type StatementLine = Schemas["StatementLine"];

/** An inclusive range of ISO dates in Istanbul time. */
export interface DayRange {
  from: string;
  to: string;
}

const PERIOD_DURATIONS = {
  week: { days: 6 },
  month: { months: 1 },
  quarter: { months: 3 },
  year: { years: 1 },
} satisfies Record<string, Duration>;

type Period = keyof typeof PERIOD_DURATIONS;

export interface StatementFilter {
  /** A preset period that ends today, or a custom range. */
  period: Period | DayRange;
  kind?: Schemas["PostingKind"];
  searchText?: string;
}

export const PERIODS = Object.keys(PERIOD_DURATIONS) as Period[];
export const DEFAULT_FILTER: StatementFilter = { period: "month" };

function subtractDuration(day: string, duration: Duration): string {
  return formatISO(sub(parseISO(day), duration), { representation: "date" });
}

export function getToday(): string {
  return getIstanbulDay(getServerTime());
}

export function getDayRange({ period }: StatementFilter): DayRange {
  if (typeof period !== "string") return period;
  const to = getToday();
  return { from: subtractDuration(to, PERIOD_DURATIONS[period]), to };
}

export function findRangeError({ from, to }: DayRange): "rangeReversed" | "rangeTooLong" | null {
  if (from > to) return "rangeReversed";
  return from < subtractDuration(to, PERIOD_DURATIONS.year) ? "rangeTooLong" : null;
}

export function buildStatementQuery(filter: StatementFilter) {
  const searchText = filter.searchText?.trim() || undefined;
  return { ...getDayRange(filter), kind: filter.kind, searchText };
}
