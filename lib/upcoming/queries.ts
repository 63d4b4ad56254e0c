import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";

export type UpcomingPayment = Schemas["UpcomingPaymentResponse"];
export type AccountProjection = Schemas["AccountProjection"];

export function useUpcomingPayments(): Query<Schemas["UpcomingPaymentsResponse"]> {
  return useApiQuery("/upcoming-payments", {});
}

/** Returns a unique list key. `subjectId` alone repeats for each due date or bill of a subject. */
export function getPaymentKey(payment: UpcomingPayment, payments: UpcomingPayment[]): string {
  return `${payment.subjectId}/${payments.indexOf(payment)}`;
}
