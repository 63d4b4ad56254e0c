import { useState } from "react";

import { useLiraAccounts } from "@/lib/accounts/useLiraAccounts";
import { listPayableCards } from "@/lib/cards/cardSelection";
import { useCards } from "@/lib/cards/useCards";

export type PaymentSource = ReturnType<typeof usePaymentSource>;

/** Returns the accounts and cards that can pay a biller, and the selection (default: the first). */
export function usePaymentSource() {
  const accountsQuery = useLiraAccounts();
  const accounts = accountsQuery.data ?? [];
  const cards = listPayableCards(useCards().data);
  const [chosenId, setChosenId] = useState<string>();
  const sources = [...accounts, ...cards];
  const sourceId = (sources.find(({ id }) => id === chosenId) ?? sources[0])?.id;
  const isCard = cards.some(({ id }) => id === sourceId);
  const requestFields = isCard ? { cardId: sourceId } : { accountId: sourceId };
  return { accountsQuery, accounts, cards, sourceId, setChosenId, requestFields };
}
