import type { TFunction } from "i18next";

import { getAccountName } from "@/lib/accounts/names";
import type { Account } from "@/lib/api/types";

/** The account's name and last digits, which tell a company's similar accounts apart. */
export function getAccountLabel(account: Account, t: TFunction): string {
  return `${getAccountName(account, t)} ···· ${account.iban.slice(-4)}`;
}
