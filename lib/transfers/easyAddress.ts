import type { Schemas } from "@/lib/api/types";
import { formatPhone } from "@/utils/phone";

export type EasyAddressKind = Schemas["EasyAddressKind"];

const TAX_NUMBER_PREFIX = "VKN";
const NATIONAL_ID_LENGTH = 11;

/** Parses a normalized address from the server into its kind and its display text. */
export function parseEasyAddress(address: string): { kind: EasyAddressKind; text: string } {
  if (address.includes("@")) return { kind: "email", text: address };
  if (address.startsWith(TAX_NUMBER_PREFIX)) {
    return { kind: "tax_number", text: address.slice(TAX_NUMBER_PREFIX.length) };
  }
  if (address.length === NATIONAL_ID_LENGTH) return { kind: "national_id", text: address };
  return { kind: "phone", text: formatPhone(address) };
}

export function formatEasyAddress(address: string): string {
  const { kind, text } = parseEasyAddress(address);
  return kind === "tax_number" ? `${TAX_NUMBER_PREFIX} ${text}` : text;
}
