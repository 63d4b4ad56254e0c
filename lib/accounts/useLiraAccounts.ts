import { useState } from "react";

import { useAccounts } from "./useAccounts";

/** Returns the TRY accounts from which the user may pay. */
export function useLiraAccounts() {
  const query = useAccounts();
  const data = query.data?.filter((account) => account.canInitiate && account.currency === "TRY");
  return { ...query, data };
}

/** Returns `useLiraAccounts()` and the selected account, which defaults to the first. */
export function useLiraAccountSelection() {
  const accounts = useLiraAccounts();
  const [accountId, setAccountId] = useState<string>();
  const account = accounts.data?.find(({ id }) => id === accountId) ?? accounts.data?.[0];
  return { accounts, account, setAccountId };
}
