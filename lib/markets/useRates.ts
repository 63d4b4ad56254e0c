import type { Schemas } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";
import { Decimal } from "@/utils/money";

import { usePolledQuery } from "./usePolledQuery";

export type Rate = Schemas["RateResponse"];
export type RatePoint = Schemas["RatePointResponse"];
export type RateRange = Schemas["RateRange"];
export type QuotedCurrency = Rate["currency"];

export const QUOTED_CURRENCIES: QuotedCurrency[] = ["USD", "EUR", "XAU", "XAG"];
const MIN_LARGE_PRICE = 100;

/** Returns four decimals for a price below MIN_LARGE_PRICE, and two otherwise (gold in TRY). */
export function getPriceFormat(price: string): { decimalPlaces: number } {
  return { decimalPlaces: new Decimal(price).lessThan(MIN_LARGE_PRICE) ? 4 : 2 };
}

/** Returns the change from the first of `points` to `mid` as a ratio, or null without points. */
export function calculateRangeChange(mid: string, points: RatePoint[]): string | null {
  return points[0] ? Decimal.div(mid, points[0].mid).minus(1).toFixed() : null;
}

/** Returns the latest rates, refreshed every 30 seconds while the calling screen is focused. */
export function useRates(): Query<Rate[]> {
  const query = usePolledQuery("/rates", {});
  return { ...query, data: query.data?.items };
}

export function useRateHistory(currency: QuotedCurrency, range: RateRange): Query<RatePoint[]> {
  const params = { path: { currency }, query: { range } };
  const query = usePolledQuery("/rates/{currency}/history", params);
  return { ...query, data: query.data?.items };
}
