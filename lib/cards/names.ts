import type { TFunction } from "i18next";

import type { BankCard } from "./useCards";

export function getCardName(card: BankCard, t: TFunction): string {
  return `${t(`cards.kinds.${card.kind}`)} ····\u00a0${card.lastFourDigits}`;
}
