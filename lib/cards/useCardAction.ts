import { type IdempotencyHeader, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";

import { finishCardFlow } from "./flows";

/** A change that cannot be repeated safely, and whose result shows on My Cards. */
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
