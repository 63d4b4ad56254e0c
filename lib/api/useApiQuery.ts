import { useEffect } from "react";
import useSWR, { type KeyedMutator, type SWRConfiguration, useSWRConfig } from "swr";

import { useApi } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";

import { getFetchTime, recordFetch } from "./cache";
import { type Api, getData } from "./client";
import { buildQueryKey } from "./keys";
import type { GetParameters, GetPath, GetResponse } from "./types";

/** The state of a GET request, as `QueryView` and `Screen` consume it. */
export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  /** When `data` was fetched, in epoch milliseconds. */
  updatedAt: number | undefined;
  refresh: () => Promise<unknown>;
}

export async function fetchPath<Data>(api: Api, path: string, params: object): Promise<Data> {
  const get = api.GET as (path: string, init: object) => Promise<{ data?: Data }>;
  return getData(get(path, { params }));
}

export function useUserId(): string | undefined {
  return useSessionStore((state) => state.session?.user.id);
}

/**
 * Fetches `path`, and returns cached data while revalidating. With `params` null it sends no
 * request.
 */
export function useApiQuery<Path extends GetPath>(
  path: Path,
  params: GetParameters<Path> | null,
  options?: SWRConfiguration<GetResponse<Path>>,
): Query<GetResponse<Path>> & { mutate: KeyedMutator<GetResponse<Path>> } {
  const api = useApi();
  const userId = useUserId();
  const key = params === null ? null : buildQueryKey(userId, path, params as object);
  const { cache } = useSWRConfig();
  // SWR never calls an interval function again once it has returned 0, as it does without data.
  const refreshInterval =
    typeof options?.refreshInterval === "function"
      ? options.refreshInterval(key === null ? undefined : cache.get(key)?.data)
      : options?.refreshInterval;
  const { data, error, mutate } = useSWR<GetResponse<Path>>(
    key,
    async (fetchedKey: string) => {
      const body = await fetchPath<GetResponse<Path>>(api, path, params as object);
      recordFetch(fetchedKey);
      return body;
    },
    { ...options, refreshInterval },
  );
  useEffect(() => {
    // SWR skips a key that it fetched in the last two seconds, even if a sign-out erased the result.
    const state = key === null ? undefined : cache.get(key);
    if (state && state.data === undefined && !state.error && !state.isValidating) void mutate();
  }, [key, cache, mutate]);
  const updatedAt = key === null ? undefined : getFetchTime(key);
  return { data, error, updatedAt, refresh: () => mutate(), mutate };
}

/**
 * Returns a function that caches a mutation's response, so that the next screen renders it without
 * loading. Passing undefined as `data` clears the cached response.
 */
export function usePrimeQuery() {
  const { mutate } = useSWRConfig();
  const userId = useUserId();
  return <Path extends GetPath>(
    path: Path,
    params: GetParameters<Path>,
    data: GetResponse<Path> | undefined,
  ) => {
    const key = buildQueryKey(userId, path, params as object);
    recordFetch(key);
    void mutate(key, () => data, { revalidate: data === undefined });
  };
}
