import type { BankCard } from "./useCards";

export function listPayableCards(cards: BankCard[] = []): BankCard[] {
  return cards.filter((card) => card.canPay);
}

/** Returns the chosen card, or else the first that is not frozen, or else the first. */
export function pickCard(cards: BankCard[], chosenId: string | undefined): BankCard | undefined {
  return cards.find(({ id }) => id === chosenId) ?? cards.find(({ frozen }) => !frozen) ?? cards[0];
}
