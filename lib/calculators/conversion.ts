import type { Schemas } from "@/lib/api/types";
import { type Currency, Decimal } from "@/utils/money";

type Rate = Pick<Schemas["RateResponse"], "currency" | "buy" | "sell">;

/**
 * Converts `amount` at the buy rate of `from` and the sell rate of `to`, rounding down. Returns
 * null if a rate is missing. It runs on the client to work offline; the server prices every trade.
 */
export function convertAmount(
  amount: string,
  from: Currency,
  to: Currency,
  rates: Rate[],
): string | null {
  const getPrice = (currency: Currency, side: "buy" | "sell") =>
    currency === "TRY" ? "1" : rates.find((rate) => rate.currency === currency)?.[side];
  const buyPrice = getPrice(from, "buy");
  const sellPrice = getPrice(to, "sell");
  if (buyPrice === undefined || sellPrice === undefined) return null;
  return new Decimal(amount).times(buyPrice).dividedBy(sellPrice).toFixed(2, Decimal.ROUND_DOWN);
}
