import type { Schemas } from "@/lib/api/types";
import { formatIban, validateIban } from "@/utils/iban";

import type { TransferInputs } from "./useTransfer";

export type RecipientMode = "iban" | "easyAddress" | "saved";
export type EasyAddressKind = "phone" | "email" | "nationalId";
export type TransferType = Schemas["TransferType"];
export type TransferTiming = "now" | Schemas["ScheduleFrequency"];

export interface Recipient {
  iban: string;
  name: string;
  bankName?: string | null;
  easyAddress?: string | null;
}

/** What a QR code fixes. Its `amount` is in TRY. */
export type ScannedPayment = Partial<Pick<TransferInputs, "toIban" | "toName" | "amount">>;

export type TransferFormParams = Partial<TransferInputs> & {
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

/** Returns null until the form has a valid IBAN. */
export function getRecipient(
  values: Pick<TransferFormValues, "recipientMode" | "toIban" | "toName" | "recipient">,
): Recipient | null {
  if (values.recipientMode !== "iban") return values.recipient;
  return validateIban(values.toIban) ? { iban: values.toIban, name: values.toName } : null;
}
