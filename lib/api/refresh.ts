import { useCallback } from "react";
import { useSWRConfig } from "swr";
import { create } from "zustand";

import { isPublicKey } from "./keys";

/**
 * Incremented on each refresh. Paged lists observe it, because SWR's `mutate` filter skips their
 * keys.
 */
export const useRefreshCount = create(() => 0);

/** Returns a function that revalidates every non-public query. Each mutation calls it. */
export function useRefreshCustomerData(): () => void {
  const { mutate } = useSWRConfig();
  return useCallback(() => {
    void mutate((key) => !isPublicKey(key));
    useRefreshCount.setState((count) => count + 1);
  }, [mutate]);
}
