import { useEffect, useEffectEvent } from "react";

import type { Schemas } from "@/lib/api/types";
import { type PagedQuery, useApiPages } from "@/lib/api/useApiPages";

export type ActivityLine = Schemas["ActivityLine"];

const PAGE_SIZE = 20;

/** Lines across accounts. The server searches a part of a long history at a time. */
export function useTransactions(filter: {
  searchText?: string;
  accountId?: string;
}): PagedQuery<ActivityLine> {
  const query = useApiPages("/transactions", { query: { ...filter, limit: PAGE_SIZE } });
  const { data, hasMore, error } = query;
  const isSearching = hasMore && !error && (data?.length ?? 0) < PAGE_SIZE;
  const loadMore = useEffectEvent(query.loadMore);
  useEffect(() => {
    if (isSearching) loadMore();
  }, [isSearching, data]);
  // Until the oldest line is reached, no result yet is not "no result".
  return { ...query, data: hasMore && data?.length === 0 ? undefined : data };
}
