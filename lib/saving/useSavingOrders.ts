import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";

export type SavingOrder = Schemas["SavingOrderResponse"];
export type SavingOrderDetail = Schemas["SavingOrderDetailResponse"];
export type SavingOrderRequest = Schemas["SavingOrderRequest"];
export type SavingPlan = Schemas["SavingPlan"];
export type SavingTerms = Schemas["SavingTerms"];

/** Returns the active orders, sorted by `nextDate`. */
export function useActiveSavingOrders(): Query<SavingOrder[]> {
  const query = useApiQuery("/saving-orders", {});
  return { ...query, data: query.data?.items };
}

export function useSavingOrder(id: string) {
  return useApiQuery("/saving-orders/{id}", { path: { id } });
}
