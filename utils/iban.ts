/** Normalizes a pasted IBAN, which may have any case or spacing, an `IBAN:` prefix, or no `TR`. */
export function normalizeIban(text: string): string {
  const compact = text
    .toUpperCase()
    .replace(/İ/g, "I")
    .replace(/[^0-9A-Z]/g, "")
    .replace(/^IBAN(NO)?/, "");
  return /^[0-9]/.test(compact) ? `TR${compact}` : compact;
}

export function validateIban(text: string): boolean {
  const iban = normalizeIban(text);
  if (!/^TR[0-9]{7}0[0-9A-Z]{16}$/.test(iban)) return false;
  const digits = [...iban.slice(4), ...iban.slice(0, 4)].map((item) => parseInt(item, 36)).join("");
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}

export function formatIban(text: string): string {
  return normalizeIban(text).replace(/(.{4})(?=.)/g, "$1 ");
}

export function abbreviateIban(iban: string): string {
  return `${iban.slice(0, 4)} ···· ${iban.slice(-4)}`;
}
