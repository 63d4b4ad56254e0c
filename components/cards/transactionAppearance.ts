import type { TFunction } from "i18next";

import type { IconName } from "@/components/Icon";
import type { Schemas } from "@/lib/api/types";
import type { ColorName } from "@/styles/theme";

export type CardTransaction = Schemas["CardTransactionResponse"];

export const APPEARANCES: Record<CardTransaction["kind"], { icon?: IconName; color: ColorName }> = {
  purchase: { color: "text" },
  declined: { icon: "close-circle-outline", color: "textMuted" },
  refund: { icon: "arrow-undo-outline", color: "positive" },
  debt_payment: { icon: "checkmark-done-outline", color: "positive" },
};

export function getTitle(item: CardTransaction, t: TFunction): string {
  return item.merchantName || t(`cards.transactions.kinds.${item.kind}`);
}

export function getSignedAmount({ kind, amount }: CardTransaction) {
  return { amount: kind === "purchase" ? `-${amount}` : amount, signed: kind !== "declined" };
}
