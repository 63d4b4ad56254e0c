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

/** The transfer fields that a scanned QR code provides. `amount` is in TRY. */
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
  /** The result of a Kolay Adres lookup or a list selection. Null in the `iban` mode. */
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

/** Returns the form's Kolay Adres values, filled from `address` if it is set. */
export function getEasyAddressValues(address: string | null | undefined) {
  const parsed = address ? parseEasyAddress(address) : undefined;
  return { easyAddressKind: parsed?.kind ?? "phone", easyAddressText: parsed?.text ?? "" };
}

/** Returns the form's recipient, or null if none is selected or the typed IBAN is invalid. */
export function getRecipient(
  values: Pick<TransferFormValues, "recipientMode" | "toIban" | "toName" | "recipient">,
): Recipient | null {
  if (values.recipientMode !== "iban") return values.recipient;
  return validateIban(values.toIban) ? { iban: values.toIban, name: values.toName } : null;
}
