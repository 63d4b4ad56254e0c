import { useEffect, useRef } from "react";

import { useRefreshCustomerData } from "@/lib/api/refresh";
import { playResultHaptic } from "@/lib/haptics";

/** Plays the result haptic and revalidates the queries when `isWaiting` turns false. */
export function useOutcomeEffects(isWaiting: boolean, isSuccessful: boolean): void {
  const refreshCustomerData = useRefreshCustomerData();
  const wasWaiting = useRef(false);
  useEffect(() => {
    if (wasWaiting.current && !isWaiting) {
      playResultHaptic(isSuccessful ? "success" : "error");
      refreshCustomerData();
    }
    wasWaiting.current = isWaiting;
  }, [isWaiting, isSuccessful, refreshCustomerData]);
}
