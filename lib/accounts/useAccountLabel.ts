import { useTranslation } from "react-i18next";

import { getAccountLabel } from "./names";
import { useAccounts } from "./useAccounts";

/** Returns the account's name and last digits, or undefined while loading or if it is closed. */
export function useAccountLabel(accountId: string): string | undefined {
  const { t } = useTranslation();
  const account = useAccounts().data?.find((item) => item.id === accountId);
  return account && getAccountLabel(account, t);
}
