import type { Schemas } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";
import { type Currency, Decimal } from "@/utils/money";

import { usePolledQuery } from "./usePolledQuery";

export type Rate = Schemas["RateResponse"];
export type RatePoint = Schemas["RatePointResponse"];
export type RateRange = Schemas["RateRange"];
export type QuotedCurrency = Rate["currency"];

export const QUOTED_CURRENCIES: QuotedCurrency[] = ["USD", "EUR", "XAU", "XAG"];

/** Returns the precision at which the server prices one unit of `asset`. */
export function getPriceFormat(asset: Currency): { decimalPlaces: number } {
  return { decimalPlaces: asset === "XAU" ? 2 : 4 };
}

/** Like `getPriceFormat`, but keeps any further decimals that a total was calculated from. */
export function getExactPriceFormat(asset: Currency, price: string): { decimalPlaces: number } {
  const { decimalPlaces } = getPriceFormat(asset);
  return { decimalPlaces: Math.max(decimalPlaces, new Decimal(price).decimalPlaces()) };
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
