import type { Schemas } from "@/lib/api/types";
import { type Currency, Decimal } from "@/utils/money";

type Rate = Pick<Schemas["RateResponse"], "currency" | "buy" | "sell">;

/**
 * The bank buys `from` and sells `to`, and rounds down. It runs on the phone so that it works
 * offline; a trade is always priced by the server. Returns null if a rate is missing.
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
