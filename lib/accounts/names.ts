import type { TFunction } from "i18next";

import type { Account } from "@/lib/api/types";
import { useUser } from "@/lib/session/store";

/** Returns the account's custom name, or else the default name for its type and currency. */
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

/** Returns the name with the IBAN's last four digits, to distinguish accounts with equal names. */
export function getAccountLabel(
  account: Pick<Account, "name" | "type" | "currency" | "iban">,
  t: TFunction,
): string {
  return `${getAccountName(account, t)} ····\u00a0${account.iban.slice(-4)}`;
}

/** Returns the account holder's name: the company's for a company user, and else the user's. */
export function useHolderName(): string {
  const user = useUser();
  return user?.companyName ?? user?.name ?? "";
}
