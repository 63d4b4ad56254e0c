import type { BankCard } from "./useCards";

export function listPayableCards(cards: BankCard[] = []): BankCard[] {
  return cards.filter((card) => card.canPay && card.status === "active");
}

/** Returns the card with `chosenId`, or the first unrestricted card, or the first card. */
export function getSelectedCard(
  cards: BankCard[],
  chosenId: string | undefined,
): BankCard | undefined {
  return (
    cards.find(({ id }) => id === chosenId) ??
    cards.find(({ frozen, restriction }) => !frozen && !restriction) ??
    cards[0]
  );
}

/** Returns the cards to which the user can add a virtual card. */
export function listPrimaryCards(cards: BankCard[] = []): BankCard[] {
  return cards.filter((card) => card.canPay && !card.virtual && card.status !== "closed");
}
