import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import type { PagedQuery } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";
import { getInstallmentRangeName } from "@/lib/loans/names";
import type { Repayment } from "@/lib/loans/queries";

import { REPAYMENT_APPEARANCES } from "./appearances";

interface RepaymentHistoryProps {
  query: PagedQuery<Repayment>;
  onOpen: (repaymentId: string) => void;
}

export function RepaymentHistory({ query, onOpen }: RepaymentHistoryProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  if (query.data?.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t("loans.detail.noRepaymentsTitle")}
        message={t("loans.detail.noRepaymentsMessage")}
      />
    );
  }
  return (
    <QueryView query={query}>
      {(repayments) => (
        <ListCard>
          {repayments.map((repayment) => (
            <ListRow
              key={repayment.id}
              leading={<IconTile {...REPAYMENT_APPEARANCES[repayment.status]} />}
              title={getInstallmentRangeName(repayment, t)}
              subtitle={[
                formatDate(repayment.paidAt ?? repayment.createdAt),
                repayment.kind !== "installments" && t(`loans.repayment.kinds.${repayment.kind}`),
              ]
                .filter(Boolean)
                .join("\n")}
              value={formatMoney(repayment.amount, "TRY")}
              valueCaption={t(`loans.repayment.statuses.${repayment.status}`)}
              onPress={() => onOpen(repayment.id)}
            />
          ))}
          {query.hasMore && (
            <Button
              variant="text"
              label={t("loans.detail.olderRepayments")}
              onPress={query.loadMore}
            />
          )}
        </ListCard>
      )}
    </QueryView>
  );
}
