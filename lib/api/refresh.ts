import { useCallback } from "react";
import { useSWRConfig } from "swr";
import { create } from "zustand";

import { isPublicKey } from "./keys";

/** Counts refreshes for paged lists, which SWR's key filter does not reach. */
export const useRefreshCount = create(() => 0);

/** The one invalidation rule: after any change, every read of customer data is fetched again. */
export function useRefreshCustomerData(): () => void {
  const { mutate } = useSWRConfig();
  return useCallback(() => {
    void mutate((key) => !isPublicKey(key));
    useRefreshCount.setState((count) => count + 1);
  }, [mutate]);
}
