import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";

export type UpcomingPayment = Schemas["UpcomingPaymentResponse"];
export type AccountProjection = Schemas["AccountProjection"];

export function useUpcomingPayments(): Query<Schemas["UpcomingPaymentsResponse"]> {
  return useApiQuery("/upcoming-payments", {});
}

/** A schedule or a loan has one item for each date, and a subscription one for each bill. */
export function getPaymentKey(payment: UpcomingPayment, payments: UpcomingPayment[]): string {
  return `${payment.subjectId}/${payments.indexOf(payment)}`;
}
