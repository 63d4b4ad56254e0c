import type { Schemas } from "@/lib/api/types";
import { type Query, useUserId } from "@/lib/api/useApiQuery";

import { usePolledQuery } from "./usePolledQuery";

export type RateAlert = Schemas["RateAlertResponse"];

/** Returns the user's alerts. It polls, because the server deletes an alert when it fires. */
export function useRateAlerts(): Query<RateAlert[]> {
  const isSignedIn = useUserId() !== undefined;
  const query = usePolledQuery("/rate-alerts", isSignedIn ? {} : null);
  return { ...query, data: query.data?.items };
}
