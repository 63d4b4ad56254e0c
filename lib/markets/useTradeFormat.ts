import { useTranslation } from "react-i18next";

import { useFormat } from "@/lib/i18n/useFormat";
import type { Currency } from "@/utils/money";

import type { Quote } from "./useQuote";
import { getExactPriceFormat } from "./useRates";

export type UnitPrice = Pick<Quote, "baseCurrency" | "counterCurrency" | "price">;
type TradeLegs = Pick<Quote, "fromAmount" | "fromCurrency" | "toAmount" | "toCurrency">;

export function useTradeFormat() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  /** Formats like `formatMoney`, and adds the metal's name to grams: `2,00 gr altın`. */
  function formatQuantity(amount: string, currency: Currency, decimalPlaces?: number): string {
    const text = formatMoney(amount, currency, { decimalPlaces });
    const isMetal = currency === "XAU" || currency === "XAG";
    return isMetal ? t(`markets.metalQuantities.${currency}`, { amount: text }) : text;
  }

  /** Formats the price of one unit, such as `1 gr altın = $124,91`. */
  function formatUnitPrice({ baseCurrency, counterCurrency, price }: UnitPrice): string {
    const unit = formatQuantity("1", baseCurrency, 0);
    const { decimalPlaces } = getExactPriceFormat(baseCurrency, price);
    return `${unit} = ${formatQuantity(price, counterCurrency, decimalPlaces)}`;
  }

  /** Formats the trade as a button label, such as `2,00 gr altın al`. */
  function formatTradeAction(legs: TradeLegs): string {
    return legs.toCurrency === "TRY"
      ? t("markets.trade.sell", { quantity: formatQuantity(legs.fromAmount, legs.fromCurrency) })
      : t("markets.trade.buy", { quantity: formatQuantity(legs.toAmount, legs.toCurrency) });
  }

  return { formatQuantity, formatUnitPrice, formatTradeAction };
}
