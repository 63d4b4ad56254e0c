import type { Account } from "@/lib/api/types";

import type { TransferFormParams } from "./formValues";

/** Returns the customer's other accounts that `source` can send to. */
export function listOwnDestinations(accounts: Account[], source: Account): Account[] {
  return accounts.filter(
    ({ id, currency, type }) =>
      id !== source.id && currency === source.currency && type !== "participation",
  );
}

/** Returns the form parameters for a transfer to an own account, or null if there is none. */
export function buildOwnTransferParams(
  accounts: Account[],
  source: Account,
  holderName: string,
): TransferFormParams | null {
  const [destination] = listOwnDestinations(accounts, source);
  if (!destination) return null;
  return {
    recipientMode: "saved",
    fromAccountId: source.id,
    toIban: destination.iban,
    toName: holderName,
  };
}
