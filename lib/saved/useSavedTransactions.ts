import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import { useCapability } from "@/lib/policies/capabilities";

export type SavedTransaction = Schemas["SavedTransactionList"]["items"][number];

type SavedRequest =
  Schemas["SavedTransferRequest"] | Schemas["SavedTradeRequest"] | Schemas["SavedRepaymentRequest"];
type WithoutName<Request> = Request extends unknown ? Omit<Request, "name"> : never;

/** The `kind` and `payload` of a saved transaction, without its `name`. */
export type SavedInputs = WithoutName<SavedRequest>;

/** Fetches the saved transactions. Sends no request for a user without the `pay` capability. */
export function useSavedTransactions(): Query<SavedTransaction[]> {
  const query = useApiQuery("/saved-transactions", useCapability("pay") ? {} : null);
  return { ...query, data: query.data?.items };
}
