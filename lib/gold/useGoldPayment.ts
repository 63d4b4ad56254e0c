import { useState } from "react";

import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Schemas } from "@/lib/api/types";
import { listPayableCards, getSelectedCard } from "@/lib/cards/cardSelection";
import { useCards } from "@/lib/cards/useCards";
import { listSourceAccounts, getSelectedAccount } from "@/lib/markets/tradeSelection";

export type GoldPayment = ReturnType<typeof useGoldPayment>;

/** Returns the XAU accounts and cards that can pay for an order, and the selected one. */
export function useGoldPayment() {
  const accountsQuery = useAccounts();
  const cardsQuery = useCards();
  const [source, setSource] = useState<Schemas["GoldOrderSource"]>("account");
  const [chosenId, setChosenId] = useState<string>();
  const accounts = listSourceAccounts(accountsQuery.data ?? [], "XAU");
  const cards = listPayableCards(cardsQuery.data);
  const account = getSelectedAccount(accounts, chosenId);
  const card = getSelectedCard(cards, chosenId);
  const sourceId = (source === "account" ? account : card)?.id;
  return {
    accountsQuery,
    cardsQuery,
    accounts,
    cards,
    account,
    source,
    setSource,
    sourceId,
    setChosenId,
  };
}
