import type { Schemas } from "@/lib/api/types";
import { formatIban, validateIban } from "@/utils/iban";

import { type EasyAddressKind, parseEasyAddress } from "./easyAddress";

export const MAX_NAME_LENGTH = 100;

export type RecipientMode = "iban" | "easyAddress" | "saved";
export type TransferType = Schemas["TransferType"];
export type TransferTiming = "now" | Schemas["ScheduleFrequency"];

export interface Recipient {
  iban: string;
  name: string;
  bankName?: string | null;
  easyAddress?: string | null;
}

/** What a QR code fixes. Its `amount` is in TRY. */
export type ScannedPayment = Partial<
  Pick<Schemas["NewTransferRequest"], "toIban" | "toName" | "amount" | "qrSessionId">
>;

export type TransferFormParams = Partial<Schemas["NewTransferRequest"]> & {
  recipientMode?: RecipientMode;
  timing?: TransferTiming;
  /** Set by the scanner when it returns to a form that is already open. */
  scannedPayment?: ScannedPayment;
};

export interface TransferFormValues {
  recipientMode: RecipientMode;
  toIban: string;
  toName: string;
  /** Found by Kolay Adres or picked from a list. The `iban` mode uses the two fields above. */
  recipient: Recipient | null;
  easyAddressKind: EasyAddressKind;
  easyAddressText: string;
  amount: string;
  /** Null accepts the server's suggestion. */
  preferredType: TransferType | null;
  purpose: Schemas["TransferPurpose"];
  description: string;
  timing: TransferTiming;
  startDate: string;
  endDate: string | null;
}

export function getInitialRecipientValues(params: TransferFormParams) {
  const { toIban = "", toName = "", easyAddress } = params;
  const recipientMode = params.recipientMode ?? (easyAddress ? "saved" : "iban");
  if (recipientMode === "iban") {
    return { recipientMode, toIban: formatIban(toIban), toName, recipient: null };
  }
  const recipient = toIban ? { iban: toIban, name: toName, easyAddress } : null;
  return { recipientMode, toIban: "", toName: "", recipient };
}

/** The Kolay Adres fields, filled with `address` if there is one. */
export function getEasyAddressValues(address: string | null | undefined) {
  const parsed = address ? parseEasyAddress(address) : undefined;
  return { easyAddressKind: parsed?.kind ?? "phone", easyAddressText: parsed?.text ?? "" };
}

/** Returns null until the form has a valid IBAN. */
export function getRecipient(
  values: Pick<TransferFormValues, "recipientMode" | "toIban" | "toName" | "recipient">,
): Recipient | null {
  if (values.recipientMode !== "iban") return values.recipient;
  return validateIban(values.toIban) ? { iban: values.toIban, name: values.toName } : null;
}
