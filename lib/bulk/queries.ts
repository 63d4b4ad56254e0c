import { getToday } from "@/lib/accounts/statementFilter";
import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery, usePrimeQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";
import { getDisplayStatus } from "@/lib/transfers/useTransfer";

const PROGRESS_INTERVAL_MILLISECONDS = 1000;

export type BulkPayment = Schemas["BulkPaymentResponse"];
export type BulkRow = Schemas["BulkRowResponse"];

function getRefreshInterval(bulkPayment: BulkPayment | undefined): number {
  return bulkPayment?.status === "processing" ? PROGRESS_INTERVAL_MILLISECONDS : 0;
}

/** Polls while the status is `processing`. */
export function useBulkPayment(id: string) {
  return useApiQuery(
    "/bulk-payments/{id}",
    { path: { id } },
    { refreshInterval: getRefreshInterval, dedupingInterval: 0 },
  );
}

/**
 * Returns whether `paymentDate` is in the future, like the server's `is_dated_ahead`. Such a bulk
 * payment needs no funds at submission.
 */
export function isDatedAhead({ paymentDate }: Pick<BulkPayment, "paymentDate">): boolean {
  return paymentDate !== null && paymentDate > getToday();
}

export function getRowTransferStatus({
  transferStatus: status,
  isAwaitingCore,
  correctedAt,
}: BulkRow) {
  return status && getDisplayStatus({ status, isAccepted: !isAwaitingCore, correctedAt });
}

/** Returns a function that writes an edited draft to the query cache. */
export function useDraftCache() {
  const primeQuery = usePrimeQuery();
  return (draft: BulkPayment) =>
    primeQuery("/bulk-payments/{id}", { path: { id: draft.id } }, draft);
}

export type OptionsAction = ReturnType<typeof useOptionsAction>;

export function useOptionsAction(id: string) {
  const api = useApi();
  const cacheDraft = useDraftCache();
  return useAction(
    async (body: Schemas["BulkOptionsRequest"]) =>
      cacheDraft(
        await getData(api.PUT("/bulk-payments/{id}/options", { params: { path: { id } }, body })),
      ),
    { changesData: false },
  );
}
