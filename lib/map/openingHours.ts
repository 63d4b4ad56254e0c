import type { Schemas } from "@/lib/api/types";
import { formatDate, getIstanbulDay } from "@/utils/dates";

export const ALWAYS_OPEN = "24/7";
const WEEKEND_DAYS = [0, 6];

/** Times are `HH:MM` in Istanbul, so they can be compared as strings. */
export interface LocalTime {
  time: string;
  /** Today's upper bound on closing times, except for 24/7 locations. `00:00` means closed. */
  latestClosingTime: string;
}

export type OpeningStatus =
  { isOpen: true; closesAt?: string } | { isOpen: false; opensAt?: string };

export function getLocalTime(now: number, calendar: Schemas["OpeningCalendar"]): LocalTime {
  const day = getIstanbulDay(now);
  const time = formatDate(now, "en", "time");
  if (WEEKEND_DAYS.includes(new Date(day).getUTCDay()) || calendar.holidays.includes(day)) {
    return { time, latestClosingTime: "00:00" };
  }
  const isHalfDay = calendar.halfDays.includes(day);
  return { time, latestClosingTime: isHalfDay ? calendar.halfDayClosingTime : "24:00" };
}

export function getOpeningStatus(
  hours: string,
  { time, latestClosingTime }: LocalTime,
): OpeningStatus {
  if (hours === ALWAYS_OPEN) return { isOpen: true };
  const [opensAt = "", usualClosingTime = ""] = hours.split("-");
  const closesAt = usualClosingTime < latestClosingTime ? usualClosingTime : latestClosingTime;
  if (opensAt >= closesAt || time >= closesAt) return { isOpen: false };
  return time < opensAt ? { isOpen: false, opensAt } : { isOpen: true, closesAt };
}
