import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { BulkActions } from "@/components/bulk/BulkActions";
import { BulkOptions } from "@/components/bulk/BulkOptions";
import { BulkRowItem } from "@/components/bulk/BulkRowItem";
import { BulkSummary } from "@/components/bulk/BulkSummary";
import { FileReadingCard } from "@/components/bulk/FileReadingCard";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import { useApiPages } from "@/lib/api/useApiPages";
import type { Query } from "@/lib/api/useApiQuery";
import { type BulkPayment, useBulkPayment, useOptionsAction } from "@/lib/bulk/queries";

type DetailProps = ScreenProps<"BulkPaymentDetail">;

const ROW_REFRESH_INTERVAL_MILLISECONDS = 2000;

export function BulkPaymentDetailScreen({ navigation, route }: DetailProps) {
  const { t } = useTranslation();
  const query = useBulkPayment(route.params.bulkPaymentId);
  const bulkPayment = query.data;

  // Refetches when processing ends, because the worker has updated the rows and the balance.
  const refreshCustomerData = useEffectEvent(useRefreshCustomerData());
  const isProcessing = bulkPayment?.status === "processing";
  useEffect(() => (isProcessing ? () => refreshCustomerData() : undefined), [isProcessing]);

  if (bulkPayment?.canViewRows) {
    return <FileWithRows bulkPayment={bulkPayment} query={query} navigation={navigation} />;
  }
  return (
    <Screen
      queries={[query]}
      footer={bulkPayment && <BulkActions bulkPayment={bulkPayment} isSaving={false} />}
    >
      <QueryView query={query}>
        {(payroll) => (
          <>
            <BulkSummary bulkPayment={payroll} />
            <EmptyState
              icon="lock-closed-outline"
              title={t("bulk.confidentialTitle")}
              message={t("bulk.confidentialMessage")}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface FileWithRowsProps extends Pick<DetailProps, "navigation"> {
  bulkPayment: BulkPayment;
  query: Query<BulkPayment>;
}

function FileWithRows({ bulkPayment, query, navigation }: FileWithRowsProps) {
  const { t } = useTranslation();
  const { id: bulkPaymentId, status, reading, nextRowNumber } = bulkPayment;
  const optionsAction = useOptionsAction(bulkPaymentId);
  const [chosenFilter, setChosenFilter] = useState<"all" | "flagged">();
  const flaggedCount = bulkPayment.unpaidCount + bulkPayment.repeatedCount;
  const defaultFilter = status === "draft" ? "flagged" : "all";
  const filter = flaggedCount > 0 ? (chosenFilter ?? defaultFilter) : "all";
  const rows = useApiPages("/bulk-payments/{id}/rows", {
    path: { id: bulkPaymentId },
    query: { needsAttention: filter === "flagged" },
  });
  const openRow = (number: number) => navigation.navigate("BulkRow", { bulkPaymentId, number });

  // Polls the rows while the file is processing or a transfer is awaiting the core service.
  const refreshRows = useEffectEvent(rows.refresh);
  const isChanging = status === "processing" || rows.data?.some((row) => row.isAwaitingCore);
  useEffect(() => {
    if (!isChanging) return;
    const timer = setInterval(() => refreshRows(), ROW_REFRESH_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [isChanging]);

  const isValidDraft = status === "draft" && bulkPayment.invalidCount === 0;
  const isUndecided = status === "draft" || status === "pending_approval";
  return (
    <ListScreen
      query={rows}
      otherQueries={[query]}
      header={
        <>
          <BulkSummary bulkPayment={bulkPayment} />
          {isValidDraft && <BulkOptions draft={bulkPayment} action={optionsAction} />}
          {reading && isUndecided && (
            <FileReadingCard bulkPayment={bulkPayment} reading={reading} />
          )}
          {isValidDraft && nextRowNumber !== null && (
            <Button
              variant="secondary"
              icon="person-add-outline"
              label={t("bulk.row.add")}
              onPress={() => openRow(nextRowNumber)}
            />
          )}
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
          onPress={() => openRow(row.number)}
        />
      )}
      empty={<EmptyState icon="checkmark" title={t("common.noResults")} />}
      footer={<BulkActions bulkPayment={bulkPayment} isSaving={optionsAction.isRunning} />}
    />
  );
}
