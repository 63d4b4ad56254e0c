import type { State } from "swr";

import { isPublicKey } from "./keys";
import { getServerTime } from "./serverClock";

/** SWR's cache. */
export const queryCache = new Map<string, State>();
const fetchTimes = new Map<string, number>();

/** Called after each successful fetch of `key`. */
export function recordFetch(key: string): void {
  fetchTimes.set(key, getServerTime());
}

export function getFetchTime(key: string): number | undefined {
  return fetchTimes.get(key);
}

export function eraseCustomerCache(): void {
  for (const key of queryCache.keys()) {
    if (!isPublicKey(key)) {
      queryCache.delete(key);
      fetchTimes.delete(key);
    }
  }
}
