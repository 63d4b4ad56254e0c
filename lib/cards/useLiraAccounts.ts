import { useState } from "react";

import { useAccounts } from "@/lib/accounts/useAccounts";

/** The accounts that can pay card debt or move cash at an ATM, and the chosen one. */
export function useLiraAccounts() {
  const query = useAccounts();
  const [accountId, setAccountId] = useState<string>();
  const data = query.data?.filter((account) => account.canInitiate && account.currency === "TRY");
  const account = data?.find(({ id }) => id === accountId) ?? data?.[0];
  return { accounts: { ...query, data }, account, setAccountId };
}
