import type { Schemas } from "@/lib/api/types";
import { type Query, useUserId } from "@/lib/api/useApiQuery";

import { usePolledQuery } from "./usePolledQuery";

export type RateAlert = Schemas["RateAlertResponse"];

/** The user's waiting alerts. It polls with the rates, since an alert goes when it fires. */
export function useRateAlerts(): Query<RateAlert[]> {
  const isSignedIn = useUserId() !== undefined;
  const query = usePolledQuery("/rate-alerts", isSignedIn ? {} : null);
  return { ...query, data: query.data?.items };
}
