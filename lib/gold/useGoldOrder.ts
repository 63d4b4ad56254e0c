import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";

export type GoldOrder = Schemas["GoldOrderResponse"];
export type GoldOrderRequest = Schemas["GoldOrderDraftRequest"];
export type BarGrams = GoldOrderRequest["barGrams"];

export function useGoldOrder(id: string) {
  return useApiQuery("/gold-orders/{id}", { path: { id } });
}
