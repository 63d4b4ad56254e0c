import type { Schemas } from "@/lib/api/types";
import { useApiPages } from "@/lib/api/useApiPages";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";

export type Application = Schemas["FinancingApplicationResponse"];
export type ApplicationDetail = Schemas["FinancingApplicationDetailResponse"];
export type Contract = Schemas["ContractResponse"];
export type DocumentKind = Schemas["DocumentKind"];
export type Product = Schemas["FinancingProduct"];

const POLL_INTERVAL_MILLISECONDS = 10_000;

export function isUndecided({ status }: Application): boolean {
  return status === "submitted" || status === "reviewing";
}

export function useApplications() {
  return useApiPages("/financing", {});
}

function getPollInterval(application: ApplicationDetail | undefined): number {
  return application && (isUndecided(application) || application.isSellerPaymentPending)
    ? POLL_INTERVAL_MILLISECONDS
    : 0;
}

/** Fetches the application, and polls while its decision or its seller's payment is pending. */
export function useApplication(id: string) {
  return useApiQuery("/financing/{id}", { path: { id } }, { refreshInterval: getPollInterval });
}

export function useContract(id: string) {
  const { language } = useFormat();
  return useApiQuery("/financing/{id}/contract", { path: { id }, query: { language } });
}
