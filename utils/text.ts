export type Language = "tr" | "en";

/**
 * Upper-cases `text` by the rules of `language`. `toLocaleUpperCase` would use the device locale.
 */
export function convertToUpperCase(text: string, language: Language): string {
  return (language === "tr" ? text.replace(/i/g, "İ") : text).toUpperCase();
}

/** Drops case and diacritics, so that `igdir` equals `Iğdır`. */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .replace(/ı/g, "i")
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const initials = [words[0], words.length > 1 ? words.at(-1) : ""].map((word) => word?.[0] ?? "");
  return convertToUpperCase(initials.join(""), "tr");
}

export function keepDigits(text: string): string {
  return text.replace(/[^0-9]/g, "");
}

/**
 * The prefix of a CSV file. Without it, Excel decodes with the system code page instead of UTF-8.
 */
export const BYTE_ORDER_MARK = "\ufeff";
