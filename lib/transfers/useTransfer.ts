import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApiQuery, usePrimeQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";

export type Transfer = Schemas["TransferResponse"];
export type TransferDetail = Schemas["TransferDetailResponse"];
export type TransferInputs = Schemas["TransferDraftRequest"];

export function useTransfer(id: string) {
  return useApiQuery("/transfers/{id}", { path: { id } });
}

/** Returns a function that creates a draft and caches it for the review step. */
export function useCreateTransferDraft() {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  return async (body: TransferInputs) => {
    const draft = await getData(api.POST("/transfers/drafts", { body }));
    primeQuery("/transfers/{id}", { path: { id: draft.id } }, draft);
    return draft;
  };
}

/** The inputs that repeat `transfer`. `type` is omitted, so the server suggests one again. */
export function getTransferInputs(transfer: Omit<TransferInputs, "type">): TransferInputs {
  const { fromAccountId, toIban, toName, easyAddress, amount, description, purpose } = transfer;
  return { fromAccountId, toIban, toName, easyAddress, amount, description, purpose };
}
