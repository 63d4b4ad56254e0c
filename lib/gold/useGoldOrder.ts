import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery, usePrimeQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";

export type GoldOrder = Schemas["GoldOrderResponse"];
export type GoldOrderRequest = Schemas["GoldOrderDraftRequest"];
export type BarGrams = GoldOrderRequest["barGrams"];

export function useGoldOrder(id: string) {
  return useApiQuery("/gold-orders/{id}", { path: { id } });
}

/** Has the server check and price an order, and hands the draft's id to `onCreated`. */
export function useDraftCreation(onCreated: (draftId: string) => void) {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  return useAction(
    async (body: GoldOrderRequest) => {
      const draft = await getData(api.POST("/gold-orders/drafts", { body }));
      primeQuery("/gold-orders/{id}", { path: { id: draft.id } }, draft);
      onCreated(draft.id);
    },
    { changesData: false },
  );
}

/** Returns the request that prices `draft` again. */
export function buildRepeatRequest(draft: GoldOrder): GoldOrderRequest {
  const { source, sourceId, qty, delivery, branchId, city, address } = draft;
  const destination = delivery === "branch" ? { branchId } : { city, address };
  return { source, sourceId, barGrams: draft.barGrams as BarGrams, qty, delivery, ...destination };
}
