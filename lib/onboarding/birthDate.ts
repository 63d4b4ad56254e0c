import { isExists } from "date-fns/isExists";

const ADULT_AGE = 18;
const EARLIEST_YEAR = 1900;

/** Inserts the dots of `23.04.1990` during typing, and replaces any other separator with a dot. */
export function formatBirthDateInput(text: string): string {
  return text
    .trim()
    .replace(/[^0-9]+/g, ".")
    .replace(/^([0-9]{2})([0-9])/, "$1.$2")
    .replace(/^([0-9]{1,2}\.[0-9]{2})([0-9])/, "$1.$2");
}

/** Returns the `YYYY-MM-DD` day, or null when `text` is not a real date. */
export function parseBirthDate(text: string): string | null {
  const [, day, month, year] = /^([0-9]{1,2})\.([0-9]{1,2})\.([0-9]{4})$/.exec(text) ?? [];
  if (!day || !month || !year || Number(year) < EARLIEST_YEAR) return null;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

export function convertToBirthDateInput(day: string): string {
  return day.split("-").reverse().join(".");
}

/** `birthDay` and `today` are `YYYY-MM-DD` strings. */
export function isAdult(birthDay: string, today: string): boolean {
  return birthDay <= `${Number(today.slice(0, 4)) - ADULT_AGE}${today.slice(4)}`;
}
