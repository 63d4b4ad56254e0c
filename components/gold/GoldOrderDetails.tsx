import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import type { GoldOrder } from "@/lib/gold/useGoldOrder";
import { useFormat } from "@/lib/i18n/useFormat";
import { getExactPriceFormat } from "@/lib/markets/useRates";

/** Lists an order's terms. `isBrief` shows only the bars, the destination and the amount. */
export function GoldOrderDetails({ order, isBrief }: { order: GoldOrder; isBrief?: boolean }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { barGrams, qty: quantity, gramPrice } = order;
  const source = `${t(`gold.sources.${order.source}`)} ····\u00a0${order.sourceLastDigits}`;
  return (
    <DetailList
      details={[
        {
          label: t("gold.detail.order"),
          value: isBrief && t("gold.bars", { quantity, grams: barGrams }),
        },
        { label: t("gold.detail.recipient"), value: !isBrief && order.recipientName },
        { label: t("gold.form.branch"), value: order.branchName },
        {
          label: t("gold.detail.address"),
          value: !(isBrief && order.branchName) && `${order.address}, ${order.city}`,
        },
        { label: t("gold.form.payment"), value: !isBrief && source },
        {
          label: t("gold.detail.gramPrice"),
          value:
            !isBrief &&
            gramPrice &&
            formatMoney(gramPrice, "TRY", getExactPriceFormat("XAU", gramPrice)),
        },
        {
          label: t("common.total"),
          value: formatMoney(order.amount, order.currency),
          color: "primary",
        },
        { label: t("common.reference"), value: order.status !== "draft" && order.reference },
      ]}
    />
  );
}
