import type { IconName } from "@/components/Icon";
import type { Schemas } from "@/lib/api/types";
import { CATEGORY_TILES, KIND_TILES } from "@/lib/tiles";
import type { ColorName, Tone } from "@/styles/theme";

export type CardTransaction = Schemas["CardTransactionResponse"];

interface Appearance {
  /** If undefined, the tile of the transaction's category is used. */
  tile?: { icon: IconName; tone: Tone };
  color: ColorName;
  direction?: "debit" | "credit";
}

export const APPEARANCES: Record<CardTransaction["kind"], Appearance> = {
  purchase: { color: "text", direction: "debit" },
  pending: {
    tile: { icon: "time-outline", tone: "warning" },
    color: "textMuted",
    direction: "debit",
  },
  released: { tile: { icon: "lock-open-outline", tone: "textMuted" }, color: "textMuted" },
  declined: { tile: { icon: "close-circle-outline", tone: "negative" }, color: "textMuted" },
  cash_withdrawal: {
    tile: KIND_TILES.cash_withdrawal,
    color: "text",
    direction: "debit",
  },
  balance_transfer: {
    tile: { icon: "wallet-outline", tone: KIND_TILES.transfer_out.tone },
    color: "text",
    direction: "debit",
  },
  refund: {
    tile: KIND_TILES.card_refund,
    color: "positive",
    direction: "credit",
  },
  debt_payment: {
    tile: KIND_TILES.card_payment,
    color: "positive",
    direction: "credit",
  },
  point_redemption: {
    tile: { icon: "star-outline", tone: KIND_TILES.card_payment.tone },
    color: "positive",
    direction: "credit",
  },
};

export function getTransactionTile({ kind, category }: Pick<CardTransaction, "kind" | "category">) {
  return APPEARANCES[kind].tile ?? CATEGORY_TILES[category ?? "other"];
}

export function getSignedAmount({ kind, amount }: CardTransaction) {
  const { direction } = APPEARANCES[kind];
  return { amount: direction === "debit" ? `-${amount}` : amount, signed: direction !== undefined };
}
