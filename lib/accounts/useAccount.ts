import type { Account } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";

import { useAccounts } from "./useAccounts";

export type AccountDetail = Account & { branchName?: string | null };

/** Returns the account from the `/accounts` list or, if unlisted (closed), from its own route. */
export function useAccount(id: string): Query<AccountDetail> {
  const detail = useApiQuery("/accounts/{id}", { path: { id } });
  const list = useAccounts();
  const listed = list.data?.find((account) => account.id === id);
  if (!listed) return detail;
  return {
    ...list,
    data: { ...listed, branchName: detail.data?.branchName },
    refresh: () => Promise.all([list.refresh(), detail.refresh()]),
  };
}
