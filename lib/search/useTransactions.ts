import { useEffect, useEffectEvent } from "react";

import type { Schemas } from "@/lib/api/types";
import { type PagedQuery, useApiPages } from "@/lib/api/useApiPages";

export type ActivityLine = Schemas["ActivityLine"];

const PAGE_SIZE = 20;

/**
 * Fetches statement lines across accounts. A search can return a partial page, so further pages are
 * fetched until there are `PAGE_SIZE` lines.
 */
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
  // An empty result with more pages to search counts as loading, so `data` stays undefined.
  return { ...query, data: hasMore && data?.length === 0 ? undefined : data };
}
