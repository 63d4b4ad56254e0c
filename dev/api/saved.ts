import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { SavedTransaction } from "@/lib/saved/useSavedTransactions";

import { respondWithPage } from "./responses";
import { RECIPIENT } from "./transfers";

type SavedTransfer = Schemas["SavedTransferResponse"];

export function buildSavedTransfer(overrides: Partial<SavedTransfer> = {}): SavedTransfer {
  return {
    id: "saved",
    userId: "user",
    name: "Kira",
    kind: "transfer",
    payload: {
      fromAccountId: "try-account",
      toIban: RECIPIENT.iban,
      toName: RECIPIENT.name,
      easyAddress: null,
      amount: "200.00",
      type: null,
      description: null,
      purpose: "home_rent",
    },
    availability: "available",
    currency: "TRY",
    toCurrency: null,
    ...overrides,
  };
}

export function createSavedRoutes() {
  return new Hono().get("/saved-transactions", () => respondWithPage<SavedTransaction>([]));
}
