import { type IdempotencyHeader, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";

import { finishCardFlow } from "./flows";

/** Wraps `useMoneyAction` for a non-idempotent card request that ends on My Cards. */
export function useCardAction<Input = void>(
  cardId: string | undefined,
  successMessage: string,
  send: (header: IdempotencyHeader, input: Input) => Promise<unknown>,
) {
  return useMoneyAction({
    subject: { resultScreen: { name: "Cards", params: { cardId } } },
    send,
    onSuccess: () => finishCardFlow(successMessage, cardId),
  });
}
