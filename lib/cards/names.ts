import type { TFunction } from "i18next";

import type { Schemas } from "@/lib/api/types";
import { Decimal, formatNumber } from "@/utils/money";
import type { Language } from "@/utils/text";

import type { BankCard } from "./useCards";

type Line = Schemas["CardStatementLineResponse"];

export function getCardName(card: BankCard, t: TFunction): string {
  return `${card.virtual?.name ?? t(`cards.kinds.${card.kind}`)} ····\u00a0${card.lastFourDigits}`;
}

/** Returns the label of an inactive, lost, closed, expired or frozen card, or else undefined. */
export function getCardStateLabel(card: BankCard, t: TFunction): string | undefined {
  if (card.status !== "active") return t(`cards.statuses.${card.status}`);
  if (card.restriction === "card_expired") return t("cards.statuses.expired");
  return card.frozen ? t("cards.frozen") : undefined;
}

export function formatExpiry(card: BankCard): string {
  return `${String(card.expiryMonth).padStart(2, "0")}/${String(card.expiryYear).slice(-2)}`;
}

export function getTransactionTitle(item: Pick<Line, "kind" | "merchantName">, t: TFunction) {
  return item.merchantName || t(`cards.transactions.kinds.${item.kind}`);
}

export function getInstallmentLabel(line: Line, t: TFunction): string | undefined {
  if (line.installmentIndex === null) return undefined;
  const { installmentIndex: index, installmentCount } = line;
  return t("cards.installments.position", { index, installmentCount });
}

/** Formats the amount in the merchant's currency. A few currencies have three decimal places. */
export function formatOriginalAmount(
  { originalAmount, originalCurrency }: Pick<Line, "originalAmount" | "originalCurrency">,
  language: Language,
): string | undefined {
  if (originalAmount === null) return undefined;
  const decimalPlaces = Math.max(2, new Decimal(originalAmount).decimalPlaces());
  return `${formatNumber(originalAmount, language, decimalPlaces)}\u00a0${originalCurrency}`;
}
