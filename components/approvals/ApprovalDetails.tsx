import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import { getKindLabel } from "@/lib/approvals/kinds";
import type { Approval } from "@/lib/approvals/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { useTradeFormat } from "@/lib/markets/useTradeFormat";
import { formatIban } from "@/utils/iban";

export function ApprovalDetails({ approval }: { approval: Approval }) {
  const { t } = useTranslation();
  const { formatBalance, formatMoney } = useFormat();
  const accountLabel = useAccountLabel(approval.accountId);
  const { formatQuantity } = useTradeFormat();
  const { transfer, trade, currency } = approval;
  const subjectKey = trade ? "pair" : "subject";
  const isEstimate = approval.status !== "approved";
  return (
    <DetailList
      details={[
        {
          label: t(`approvals.detail.${transfer ? "recipient" : subjectKey}`),
          value: approval.counterparty,
        },
        { label: t("approvals.detail.iban"), value: transfer && formatIban(transfer.toIban) },
        { label: t("approvals.detail.kind"), value: getKindLabel(approval, t) },
        {
          label: t(
            isEstimate && !trade?.isToAmountFixed
              ? "approvals.trade.estimatedReceived"
              : "approvals.trade.received",
          ),
          value: trade && formatQuantity(trade.toAmount, trade.toCurrency),
        },
        {
          label: t(
            isEstimate && trade?.isToAmountFixed
              ? "approvals.trade.estimatedAmount"
              : "common.amount",
          ),
          value: formatMoney(approval.amount, currency),
        },
        {
          label: t(trade ? "approvals.trade.tax" : "common.fee"),
          value: approval.kind !== "loan_repayment" && formatMoney(approval.fee, currency),
        },
        { label: t("approvals.detail.description"), value: transfer?.description },
        { label: t("common.account"), value: accountLabel },
        {
          label: t("approvals.detail.available"),
          value:
            approval.status === "pending" && formatBalance(approval.availableBalance, currency),
          color: approval.hasSufficientFunds ? undefined : "negative",
        },
      ]}
    />
  );
}
