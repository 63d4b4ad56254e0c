import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ConfirmButton";
import { DetailList } from "@/components/DetailList";
import { ResultHeader } from "@/components/ResultHeader";
import { STATUS_APPEARANCES } from "@/components/approvals/ApprovalStatusBadge";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useTradeFormat } from "@/lib/markets/useTradeFormat";
import { useApi } from "@/lib/services";

type Trade = Schemas["FxTradeResponse"];

/** Shows a trade that moved no money: unsubmitted, pending, rejected, cancelled or expired. */
export function UnfinishedTrade({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const api = useApi();
  const { formatQuantity, formatUnitPrice } = useTradeFormat();
  const sourceLabel = useAccountLabel(trade.fromAccountId);
  const targetLabel = useAccountLabel(trade.toAccountId);
  if (trade.status === "quoted" || trade.status === "completed") {
    return (
      <ResultHeader
        icon="close"
        tone="textMuted"
        title={t("markets.receipt.unusedTitle")}
        message={t("markets.receipt.unusedMessage")}
      />
    );
  }
  const status = trade.status === "pending_approval" ? "pending" : trade.status;
  const params = { path: { id: trade.id } };

  return (
    <>
      <ResultHeader
        title={t(`approvals.trade.headlines.${status}`)}
        message={t(`approvals.trade.${status === "pending" ? "pendingMessage" : "endedMessage"}`)}
        {...STATUS_APPEARANCES[status]}
      />
      <DetailList
        details={[
          { label: t("approvals.rejection.reason"), value: trade.rejectReason },
          { label: t("approvals.trade.makersRate"), value: formatUnitPrice(trade) },
          {
            label: t("approvals.trade.paid"),
            value: formatQuantity(trade.total, trade.fromCurrency),
          },
          {
            label: t("approvals.trade.received"),
            value: formatQuantity(trade.toAmount, trade.toCurrency),
          },
          { label: t("markets.trade.source"), value: sourceLabel },
          { label: t("markets.trade.target"), value: targetLabel },
        ]}
      />
      {trade.canCancel && (
        <ConfirmButton
          label={t("approvals.trade.withdraw")}
          title={t("approvals.trade.withdrawTitle")}
          message={t("approvals.trade.withdrawMessage")}
          confirmLabel={t("approvals.trade.withdraw")}
          onConfirm={() => getData(api.POST("/fx-trades/{id}/cancel", { params }))}
        />
      )}
    </>
  );
}
