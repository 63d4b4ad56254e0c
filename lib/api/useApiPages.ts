import { useEffect, useMemo } from "react";
import useSWRInfinite from "swr/infinite";

import { useApi } from "@/lib/services";

import { getFetchTime, recordFetch } from "./cache";
import { buildQueryKey, readKeyParams } from "./keys";
import { useRefreshCount } from "./refresh";
import type { GetParameters, GetPath, GetResponse } from "./types";
import { fetchPath, type Query, useUserId } from "./useApiQuery";

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageItem<Path extends GetPath> = GetResponse<Path> extends Page<infer Item> ? Item : never;

export interface PagedQuery<Item> extends Query<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/**
 * Fetches a `{items, nextCursor}` list page by page. Each page's cache key contains the previous
 * page's `nextCursor`.
 */
export function useApiPages<Path extends GetPath>(
  path: Path,
  params: GetParameters<Path>,
): PagedQuery<PageItem<Path>> {
  const api = useApi();
  const userId = useUserId();
  const firstParams = params as { query?: object };

  const { data, error, setSize, mutate } = useSWRInfinite<Page<PageItem<Path>>>(
    (_, previous: Page<unknown> | null) => {
      if (previous === null) return buildQueryKey(userId, path, firstParams);
      if (previous.nextCursor === null) return null;
      const query = { ...firstParams.query, cursor: previous.nextCursor };
      return buildQueryKey(userId, path, { ...firstParams, query });
    },
    async (key: string) => {
      const page = await fetchPath<Page<PageItem<Path>>>(api, path, readKeyParams(key));
      recordFetch(key);
      return page;
    },
    { dedupingInterval: 0 },
  );

  useEffect(() => useRefreshCount.subscribe(() => void mutate()), [mutate]);

  const items = useMemo(() => data?.flatMap((page) => page.items), [data]);
  const hasMore = Boolean(data?.at(-1)?.nextCursor);
  return {
    data: items,
    error,
    updatedAt: getFetchTime(buildQueryKey(userId, path, firstParams)),
    refresh: () => mutate(),
    hasMore,
    loadMore: () => {
      if (data && hasMore) void setSize(data.length + 1);
    },
  };
}
