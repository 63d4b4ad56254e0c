import { Decimal } from "@/utils/money";

import { getPriceFormat, type Rate } from "./useRates";
import type { UnitPrice } from "./useTradeFormat";

/** Estimates the unit price of the more valuable asset, for display until a quote arrives. */
export function estimateCrossRate(sold: Rate, bought: Rate): UnitPrice {
  const isSellingBase = new Decimal(sold.mid).greaterThan(bought.mid);
  const [base, counter] = isSellingBase ? [sold, bought] : [bought, sold];
  const { decimalPlaces } = getPriceFormat(base.currency);
  const price = isSellingBase
    ? Decimal.div(sold.buy, bought.sell).toFixed(decimalPlaces, Decimal.ROUND_DOWN)
    : Decimal.div(bought.sell, sold.buy).toFixed(decimalPlaces, Decimal.ROUND_UP);
  return { baseCurrency: base.currency, counterCurrency: counter.currency, price };
}
