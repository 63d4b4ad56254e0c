import { type Currency, formatNumber } from "@/utils/money";

/** The values shown on the review screen. The phone signs only a text that contains them all. */
export interface ReviewedValues {
  amount?: string;
  currency?: Currency;
  recipient?: string;
  iban?: string;
  /** Any other values, such as a card's last digits or a new address. */
  details?: string[];
}

/** The unit names that the server writes in a signing text, per language. */
const UNITS: Record<Currency, { tr: string; en: string }> = {
  TRY: { tr: "TL", en: "TRY" },
  USD: { tr: "USD", en: "USD" },
  EUR: { tr: "EUR", en: "EUR" },
  XAU: { tr: "gr altın", en: "g of gold" },
  XAG: { tr: "gr gümüş", en: "g of silver" },
};

/** Returns null unless `text` is the three lines `Kervan <purpose>`, the action and `challengeId`. */
export function parseSigningText(text: string, challengeId: string) {
  const [, purpose, action, id] = /^Kervan (\S+)\n(.+)\n(\S+)$/.exec(text) ?? [];
  return purpose && action && id === challengeId ? { purpose, action } : null;
}

export function matchesReview(action: string, reviewed: ReviewedValues): boolean {
  const { amount, currency, recipient = "", iban, details = [] } = reviewed;
  return (
    (!amount || containsAmount(action, amount, currency)) &&
    [recipient, ...details].every((text) => action.includes(normalizeLine(text))) &&
    (!iban || action.includes(`···${iban.slice(-4)}`))
  );
}

/**
 * Normalises `text` to printable NFC with single spaces, as the server does for the action line.
 */
function normalizeLine(text: string): string {
  const printable = text.replace(/\s/g, " ").replace(/\p{C}/gu, "");
  return printable.normalize("NFC").replace(/ +/g, " ").trim();
}

/** Checks both languages, because the language saved on the server can lag behind the app's. */
function containsAmount(action: string, amount: string, currency: Currency | undefined): boolean {
  return (["tr", "en"] as const).some((language) => {
    const unit = currency ? UNITS[currency][language] : "";
    // The leading space keeps 250,00 from matching 1.250,00.
    return ` ${action}`.includes(` ${formatNumber(amount, language)} ${unit}`);
  });
}
