import type { Account } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";

export function useAccounts(): Query<Account[]> {
  const query = useApiQuery("/accounts", {});
  return { ...query, data: query.data?.items };
}
