import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";

const PROGRESS_INTERVAL_MILLISECONDS = 1000;

export type BulkPayment = Schemas["BulkPaymentResponse"];
export type BulkRow = Schemas["BulkRowResponse"];

function getRefreshInterval(bulkPayment: BulkPayment | undefined): number {
  return bulkPayment?.status === "processing" ? PROGRESS_INTERVAL_MILLISECONDS : 0;
}

/** Follows the progress while the rows are being paid. */
export function useBulkPayment(id: string) {
  return useApiQuery(
    "/bulk-payments/{id}",
    { path: { id } },
    { refreshInterval: getRefreshInterval, dedupingInterval: 0 },
  );
}
