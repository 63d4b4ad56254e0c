import type { Account } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";

import { useAccounts } from "./useAccounts";

export type AccountDetail = Account & { branchName?: string | null };

/** Until the account's own read arrives, and offline, its entry in the list stands in. */
export function useAccount(id: string): Query<AccountDetail> {
  const detail = useApiQuery("/accounts/{id}", { path: { id } });
  const list = useAccounts();
  const listed = list.data?.find((account) => account.id === id);
  if (detail.data || !listed) return detail;
  return { ...detail, data: listed, updatedAt: list.updatedAt };
}
