import type { State } from "swr";
import { unstable_serialize as serializePagedKey } from "swr/infinite";

import { isInScope, isPublicKey } from "./keys";
import { getServerTime } from "./serverClock";

/**
 * After encryption and base64 encoding, this length stays under Android's 2 MB AsyncStorage row
 * limit.
 */
const MAX_SNAPSHOT_LENGTH = 700_000;

interface SnapshotEntry {
  key: string;
  fetchTime: number;
  data: unknown;
  isPaged: boolean;
}

/** SWR's cache. */
export const queryCache = new Map<string, State>();
/** The last fetch time of each key, in insertion order with the most recent last. */
const fetchTimes = new Map<string, number>();
const fetchListeners = new Set<(key: string) => void>();

/** Called after each successful fetch of `key`. */
export function recordFetch(key: string): void {
  fetchTimes.delete(key);
  fetchTimes.set(key, getServerTime());
  fetchListeners.forEach((listener) => listener(key));
}

export function getFetchTime(key: string): number | undefined {
  return fetchTimes.get(key);
}

export function subscribeToFetches(listener: (key: string) => void): () => void {
  fetchListeners.add(listener);
  return () => void fetchListeners.delete(listener);
}

export function eraseCustomerCache(): void {
  for (const map of [queryCache, fetchTimes]) {
    for (const key of map.keys()) if (!isPublicKey(key)) map.delete(key);
  }
}

export function eraseWholeCache(): void {
  queryCache.clear();
  fetchTimes.clear();
}

/** Serializes the most recently fetched queries of `scope` as JSON. */
export function createSnapshot(scope: string): string {
  const entries: string[] = [];
  let length = 0;
  for (const [key, fetchTime] of [...fetchTimes].reverse()) {
    const data: unknown = queryCache.get(key)?.data;
    if (data === undefined || !isInScope(key, scope)) continue;
    const isPaged = queryCache.has(serializePagedKey(() => key));
    const entry = JSON.stringify({ key, fetchTime, data, isPaged } satisfies SnapshotEntry);
    if (length + entry.length > MAX_SNAPSHOT_LENGTH) continue;
    length += entry.length;
    entries.push(entry);
  }
  return `[${entries.reverse().join(",")}]`;
}

/**
 * Loads `snapshot` into the cache without notifying hooks, so it must run before SWR mounts. A
 * paged list is restored with its first page only.
 */
export function restoreSnapshot(snapshot: string): void {
  for (const { key, fetchTime, data, isPaged } of JSON.parse(snapshot) as SnapshotEntry[]) {
    queryCache.set(key, { data });
    if (isPaged)
      queryCache.set(
        serializePagedKey(() => key),
        { data: [data] },
      );
    fetchTimes.set(key, fetchTime);
  }
}
