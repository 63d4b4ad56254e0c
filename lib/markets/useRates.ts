import { useIsFocused } from "@react-navigation/native";

import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";

const REFRESH_MILLISECONDS = 30_000;

export type Rate = Schemas["RateResponse"];
export type RatePoint = Schemas["RatePointResponse"];
export type RateRange = Schemas["RateRange"];
export type QuotedCurrency = Rate["currency"];

/** SWR itself pauses in the background and offline; a covered screen is paused here. */
function usePollingOptions() {
  return { refreshInterval: useIsFocused() ? REFRESH_MILLISECONDS : 0 };
}

/** The latest rates, refreshed every 30 seconds while the calling screen is visible. */
export function useRates(): Query<Rate[]> {
  const query = useApiQuery("/rates", {}, usePollingOptions());
  return { ...query, data: query.data?.items };
}

export function useRateHistory(currency: QuotedCurrency, range: RateRange): Query<RatePoint[]> {
  const params = { path: { currency }, query: { range } };
  const query = useApiQuery("/rates/{currency}/history", params, usePollingOptions());
  return { ...query, data: query.data?.items };
}
