import type { Schemas } from "@/lib/api/types";
import { useApiPages } from "@/lib/api/useApiPages";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";

export type Loan = Schemas["LoanResponse"];
export type LoanDetail = Schemas["LoanDetailResponse"];
export type Repayment = Schemas["RepaymentResponse"];
export type LegalDocument = Schemas["LegalDocument"];

export function useLoans() {
  return useApiPages("/loans", {});
}

export function useLoan(id: string | undefined) {
  return useApiQuery("/loans/{id}", id === undefined ? null : { path: { id } });
}

export function useRepayments(loanId: string) {
  return useApiPages("/loans/{id}/repayments", { path: { id: loanId } });
}

export function useRepayment(id: string) {
  return useApiQuery("/loan-repayments/{id}", { path: { id } });
}

export function useClosureLetter(id: string) {
  const { language } = useFormat();
  return useApiQuery("/loans/{id}/closure-letter", { path: { id }, query: { language } });
}
