import { useTranslation } from "react-i18next";

import { useFormat } from "@/lib/i18n/useFormat";
import { getExactPriceFormat } from "@/lib/markets/useRates";
import { useTradeFormat } from "@/lib/markets/useTradeFormat";
import type { Currency } from "@/utils/money";

import type { SavingOrder, SavingTerms } from "./useSavingOrders";

export function useSavingFormat() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatQuantity } = useTradeFormat();

  return {
    formatPrice: (price: string, asset: Currency) =>
      formatMoney(price, "TRY", getExactPriceFormat(asset, price)),
    formatName: ({ name, currency }: Pick<SavingOrder, "name" | "currency">) =>
      name || t(`common.currencyNames.${currency}`),
    /** Formats the quantity that one run buys, or the TRY amount that it spends. */
    formatRunSize: ({ amount, quantity }: SavingTerms, currency: Currency) =>
      quantity ? formatQuantity(quantity, currency) : formatMoney(amount ?? "0", "TRY"),
  };
}
