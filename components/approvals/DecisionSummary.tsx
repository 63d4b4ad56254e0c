import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { getKindLabel } from "@/lib/approvals/kinds";
import { type Approval, useApprovalBatch } from "@/lib/approvals/queries";
import { sumByCurrency } from "@/lib/approvals/totals";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

import { ApprovalDetails } from "./ApprovalDetails";

/** Shows the details of one approval, or a list of several with their totals. */
export function DecisionSummary({ approvalIds }: { approvalIds: string[] }) {
  const query = useApprovalBatch(approvalIds);
  return (
    <QueryView query={query}>
      {(approvals) =>
        approvals[0] && approvals.length === 1 ? (
          <ApprovalDetails approval={approvals[0]} />
        ) : (
          <BatchSummary approvals={approvals} />
        )
      }
    </QueryView>
  );
}

function BatchSummary({ approvals }: { approvals: Approval[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <ListCard title={t("approvals.itemCount", { itemCount: approvals.length })}>
      {approvals.map((approval) => (
        <ListRow
          key={approval.id}
          title={approval.counterparty}
          subtitle={`${getKindLabel(approval, t)} · ${approval.makerName}`}
          value={formatMoney(approval.amount, approval.currency)}
        />
      ))}
      {sumByCurrency(approvals).map(({ currency, amount }) => (
        <ListRow
          key={currency}
          title={t("common.total")}
          value={formatMoney(amount, currency)}
          valueColor="primary"
        />
      ))}
      {sumByCurrency(approvals, "fee")
        .filter(({ amount }) => !new Decimal(amount).isZero())
        .map(({ currency, amount }) => (
          <ListRow
            key={currency}
            title={t("approvals.extraFees")}
            value={formatMoney(amount, currency)}
          />
        ))}
    </ListCard>
  );
}
