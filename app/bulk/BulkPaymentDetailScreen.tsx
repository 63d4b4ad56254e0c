import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { BulkActions } from "@/components/bulk/BulkActions";
import { BulkRowItem } from "@/components/bulk/BulkRowItem";
import { BulkSummary } from "@/components/bulk/BulkSummary";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import { useApiPages } from "@/lib/api/useApiPages";
import { useBulkPayment } from "@/lib/bulk/queries";

export function BulkPaymentDetailScreen({ navigation, route }: ScreenProps<"BulkPaymentDetail">) {
  const { t } = useTranslation();
  const { bulkPaymentId } = route.params;
  const query = useBulkPayment(bulkPaymentId);
  const bulkPayment = query.data;
  const [chosenFilter, setChosenFilter] = useState<"all" | "flagged">();
  const flaggedCount = (bulkPayment?.unpaidCount ?? 0) + (bulkPayment?.repeatedCount ?? 0);
  const filter =
    chosenFilter ?? (flaggedCount > 0 && bulkPayment?.status === "draft" ? "flagged" : "all");
  const rows = useApiPages("/bulk-payments/{id}/rows", {
    path: { id: bulkPaymentId },
    query: { needsAttention: filter === "flagged" },
  });

  // The worker has changed the rows and the balance by the time processing ends.
  const refreshCustomerData = useEffectEvent(useRefreshCustomerData());
  const isProcessing = bulkPayment?.status === "processing";
  useEffect(() => (isProcessing ? () => refreshCustomerData() : undefined), [isProcessing]);

  if (!bulkPayment) {
    return (
      <Screen queries={[query]}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  return (
    <ListScreen
      query={rows}
      otherQueries={[query]}
      header={
        <>
          <BulkSummary bulkPayment={bulkPayment} />
          {flaggedCount > 0 && (
            <SegmentedControl
              options={[
                { value: "flagged", label: t("bulk.flaggedRows") },
                { value: "all", label: t("bulk.allRows") },
              ]}
              value={filter}
              onChange={setChosenFilter}
            />
          )}
        </>
      }
      getKey={(row) => String(row.number)}
      renderItem={(row) => (
        <BulkRowItem
          row={row}
          currency={bulkPayment.currency}
          onOpenTransfer={(transferId) => navigation.navigate("TransferReceipt", { transferId })}
        />
      )}
      empty={<EmptyState icon="checkmark" title={t("common.noResults")} />}
      footer={<BulkActions bulkPayment={bulkPayment} />}
    />
  );
}
