import { keepDigits } from "./text";

/** Drops the spacing and the optional `+90`, `0090` or `0`, as the server does. */
function getNationalNumber(text: string): string {
  return keepDigits(text).replace(/^(0090|90)?0?/, "");
}

export function validatePhone(text: string): boolean {
  return /^5[0-9]{9}$/.test(getNationalNumber(text));
}

/**
 * Formats a complete or partial mobile number as `0532 123 45 67`, and returns other text
 * unchanged.
 */
export function formatPhone(text: string): string {
  const match = /^(5[0-9]{0,2})([0-9]{0,3})([0-9]{0,2})([0-9]*)$/.exec(getNationalNumber(text));
  return match ? `0${match.slice(1).filter(Boolean).join(" ")}` : text;
}
