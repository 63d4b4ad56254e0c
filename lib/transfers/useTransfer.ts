import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApiQuery, usePrimeQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";

export type Transfer = Schemas["TransferResponse"];
export type TransferDetail = Schemas["TransferDetailResponse"];
export type TransferInputs = Schemas["TransferDraftRequest"];

type NewTransfer = Schemas["NewTransferRequest"];
export type DisplayStatus = Transfer["status"] | "in_progress" | "reversed";

const POLL_MILLISECONDS = 1000;
const WAITING_POLL_MILLISECONDS = 10_000;

/**
 * Returns `status`, except that `sent` becomes `reversed` after a staff correction, and
 * `in_progress` until the core service accepts the transfer.
 */
export function getDisplayStatus(
  transfer: Pick<Transfer, "status" | "isAccepted"> & { correctedAt?: string | null },
): DisplayStatus {
  const { status, isAccepted, correctedAt } = transfer;
  if (status !== "sent") return status;
  if (correctedAt) return "reversed";
  return isAccepted === false ? "in_progress" : "sent";
}

function getPollInterval(transfer: Transfer | undefined): number {
  const status = transfer && getDisplayStatus(transfer);
  if (status === "in_progress") return POLL_MILLISECONDS;
  return status === "queued" || status === "pending_approval" ? WAITING_POLL_MILLISECONDS : 0;
}

/** Polls until the transfer's status is final. */
export function useTransfer(id: string) {
  return useApiQuery(
    "/transfers/{id}",
    { path: { id } },
    { refreshInterval: getPollInterval, dedupingInterval: POLL_MILLISECONDS / 2 },
  );
}

/** Returns a function that creates a draft and caches it for the review step. */
export function useCreateTransferDraft() {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  return async (body: NewTransfer) => {
    const draft = await getData(api.POST("/transfers/drafts", { body }));
    primeQuery("/transfers/{id}", { path: { id: draft.id } }, draft);
    return draft;
  };
}

/**
 * Returns the inputs that repeat `transfer`. Only the type `eft` is preserved; otherwise the server
 * suggests one.
 */
export function getTransferInputs(transfer: TransferInputs): TransferInputs {
  const { fromAccountId, toIban, toName, easyAddress, amount, description, purpose } = transfer;
  const type = transfer.type === "eft" ? "eft" : undefined;
  return { fromAccountId, toIban, toName, easyAddress, amount, description, purpose, type };
}

/** Returns the inputs that recreate an unsubmitted `draft`, including its `qrSessionId`. */
export function getDraftInputs(draft: Transfer): NewTransfer {
  return { ...getTransferInputs(draft), qrSessionId: draft.qrSessionId };
}
