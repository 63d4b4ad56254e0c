import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Account } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";

/** The accounts that can pay card debt or move cash at an ATM. */
export function useLiraAccounts(): Query<Account[]> {
  const query = useAccounts();
  const data = query.data?.filter((account) => account.canInitiate && account.currency === "TRY");
  return { ...query, data };
}
