import type { BankCard } from "./useCards";

export function listPayableCards(cards: BankCard[] = []): BankCard[] {
  return cards.filter((card) => card.canPay && card.status === "active");
}

/** Returns the chosen card, or else the first that can pay now, or else the first. */
export function pickCard(cards: BankCard[], chosenId: string | undefined): BankCard | undefined {
  return (
    cards.find(({ id }) => id === chosenId) ??
    cards.find(({ frozen, restriction }) => !frozen && !restriction) ??
    cards[0]
  );
}

/** The cards that can have a virtual card. */
export function listPrimaryCards(cards: BankCard[] = []): BankCard[] {
  return cards.filter((card) => card.canPay && !card.virtual && card.status !== "closed");
}
