import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";

import type { BarGrams, GoldOrder, GoldOrderRequest } from "./useGoldOrder";

/** Returns a function that creates an order draft, which the server validates and prices. */
export function useCreateGoldDraft(): (body: GoldOrderRequest) => Promise<GoldOrder> {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  return async (body) => {
    const draft = await getData(api.POST("/gold-orders/drafts", { body }));
    primeQuery("/gold-orders/{id}", { path: { id: draft.id } }, draft);
    return draft;
  };
}

/** Wraps `useCreateGoldDraft` in an action that passes the draft's id to `onCreated`. */
export function useDraftCreation(onCreated: (draftId: string) => void) {
  const createDraft = useCreateGoldDraft();
  return useAction(async (body: GoldOrderRequest) => onCreated((await createDraft(body)).id), {
    changesData: false,
  });
}

/** Builds a request for a new draft with the same terms as `draft`, at the current price. */
export function buildRepeatRequest(draft: GoldOrder): GoldOrderRequest {
  const { source, sourceId, qty: quantity, delivery, branchId, city, address } = draft;
  const destination = delivery === "branch" ? { branchId } : { city, address };
  return {
    source,
    sourceId,
    barGrams: draft.barGrams as BarGrams,
    qty: quantity,
    delivery,
    ...destination,
  };
}
