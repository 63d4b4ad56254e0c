import type { TFunction } from "i18next";

import type { Account } from "@/lib/api/types";
import { useUser } from "@/lib/session/store";

/** The customer's own name for the account, or the name of its kind. */
export function getAccountName(
  account: Pick<Account, "name" | "type" | "currency">,
  t: TFunction,
): string {
  if (account.name) return account.name;
  if (account.type === "participation") return t("common.accountNames.participation");
  if (account.type === "commercial" && account.currency === "TRY") {
    return t("common.accountNames.commercial");
  }
  return t(`common.accountNames.${account.currency}`);
}

/** The name with the IBAN's last digits, which tells two accounts of one kind apart. */
export function getAccountLabel(
  account: Pick<Account, "name" | "type" | "currency" | "iban">,
  t: TFunction,
): string {
  return `${getAccountName(account, t)} ····\u00a0${account.iban.slice(-4)}`;
}

/** The name on the user's accounts: their company's, or their own. */
export function useHolderName(): string {
  const user = useUser();
  return user?.companyName ?? user?.name ?? "";
}
