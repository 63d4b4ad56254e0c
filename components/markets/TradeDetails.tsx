import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { getAccountLabel } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { useTradeFormat } from "@/lib/markets/useTradeFormat";

export function TradeDetails({ trade }: { trade: Schemas["FxTradeResponse"] }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPercent } = useFormat();
  const { formatQuantity, formatUnitPrice } = useTradeFormat();
  const accounts = useAccounts().data;
  const { fromCurrency, completedAt, correctedAt } = trade;
  const isBuying = fromCurrency === "TRY";

  function findAccountLabel(accountId: string) {
    const account = accounts?.find(({ id }) => id === accountId);
    return account && getAccountLabel(account, t);
  }

  return (
    <DetailList
      details={[
        { label: t("markets.receipt.rate"), value: formatUnitPrice(trade) },
        {
          label: t(isBuying ? "common.amount" : "markets.receipt.sold"),
          value: formatQuantity(trade.fromAmount, fromCurrency),
        },
        {
          label: t("markets.trade.tax", { percent: formatPercent(trade.taxRate) }),
          value: isBuying && formatMoney(trade.tax, fromCurrency),
        },
        { label: t("common.total"), value: isBuying && formatMoney(trade.total, fromCurrency) },
        { label: t("markets.trade.source"), value: findAccountLabel(trade.fromAccountId) },
        { label: t("markets.trade.target"), value: findAccountLabel(trade.toAccountId) },
        { label: t("common.date"), value: completedAt && formatDate(completedAt, "dateTime") },
        {
          label: t("markets.receipt.reversedAt"),
          value: correctedAt && formatDate(correctedAt, "dateTime"),
        },
        { label: t("common.reference"), value: trade.reference },
      ]}
    />
  );
}
