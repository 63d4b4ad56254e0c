import type { Schemas } from "@/lib/api/types";
import type { IconName } from "@/lib/icons";
import type { Tone } from "@/styles/theme";
import { Decimal } from "@/utils/money";

type Line = Pick<Schemas["StatementLine"], "kind" | "amount" | "category">;
/** Havale, EFT and FAST have one tile for each direction instead of one for each kind. */
type TileKind = Exclude<Line["kind"], "havale" | "eft" | "fast"> | "transfer_in" | "transfer_out";
type TileTable<Key extends string> = Record<Key, { icon: IconName; tone: Tone }>;

/** In palette order. Related kinds are neighbours; kinds that often share a list are not. */
export const KIND_TILES = {
  participation_loss: { icon: "trending-down-outline", tone: "red" },
  loan_repayment: { icon: "calendar-outline", tone: "orange" },
  fee: { icon: "pricetag-outline", tone: "amber" },
  gold_order: { icon: "cube-outline", tone: "gold" },
  participation_withdrawal: { icon: "exit-outline", tone: "olive" },
  participation_deposit: { icon: "leaf-outline", tone: "lime" },
  profit_share: { icon: "trending-up-outline", tone: "grass" },
  transfer_in: { icon: "arrow-down-outline", tone: "green" },
  cash_deposit: { icon: "cash-outline", tone: "emerald" },
  card_refund: { icon: "arrow-undo-outline", tone: "teal" },
  tax: { icon: "business-outline", tone: "cyan" },
  bill_payment: { icon: "receipt-outline", tone: "sky" },
  payroll_refund: { icon: "arrow-undo-outline", tone: "azure" },
  transfer_out: { icon: "arrow-up-outline", tone: "blue" },
  payroll: { icon: "people-outline", tone: "indigo" },
  card_payment: { icon: "card-outline", tone: "violet" },
  card_purchase: { icon: "cart-outline", tone: "purple" },
  qr_payment: { icon: "qr-code-outline", tone: "fuchsia" },
  fx_trade: { icon: "repeat-outline", tone: "magenta" },
  donation: { icon: "heart-outline", tone: "pink" },
  cash_withdrawal: { icon: "cash-outline", tone: "rose" },
  financing: { icon: "document-text-outline", tone: "brown" },
  reversal: { icon: "refresh-outline", tone: "plum" },
} as const satisfies TileTable<TileKind>;

export const CATEGORY_TILES = {
  groceries: { icon: "cart-outline", tone: "grass" },
  dining: { icon: "restaurant-outline", tone: "orange" },
  transport: { icon: "car-outline", tone: "teal" },
  shopping: { icon: "bag-handle-outline", tone: "pink" },
  bills: { icon: "reader-outline", tone: KIND_TILES.bill_payment.tone },
  health: { icon: "medkit-outline", tone: "red" },
  travel: { icon: "airplane-outline", tone: "indigo" },
  education: { icon: "book-outline", tone: "olive" },
  entertainment: { icon: "film-outline", tone: "fuchsia" },
  gold: { icon: "diamond-outline", tone: KIND_TILES.gold_order.tone },
  other: { icon: "storefront-outline", tone: "slate" },
} as const satisfies TileTable<Schemas["SpendingCategory"]>;

/** A feature that is not a kind of its own has the tone of the lines that it posts. */
export const FEATURE_TILES = {
  transfer: { icon: "paper-plane-outline", tone: KIND_TILES.transfer_out.tone },
  scheduled_transfer: { icon: "calendar-outline", tone: KIND_TILES.transfer_out.tone },
  bulk_payment: { icon: "documents-outline", tone: KIND_TILES.transfer_out.tone },
  saving_order: { icon: "trending-up-outline", tone: KIND_TILES.fx_trade.tone },
  rate: { icon: "stats-chart-outline", tone: KIND_TILES.fx_trade.tone },
} as const satisfies TileTable<string>;

/** A line of these kinds that was charged to a card has its category's tile, as on the card. */
const PURCHASE_KINDS: Line["kind"][] = [
  "card_purchase",
  "qr_payment",
  "bill_payment",
  "gold_order",
];

export function getLineTile({ kind, amount, category }: Line) {
  if (category && PURCHASE_KINDS.includes(kind)) return CATEGORY_TILES[category];
  if (kind === "havale" || kind === "eft" || kind === "fast") {
    return new Decimal(amount).isPositive() ? KIND_TILES.transfer_in : KIND_TILES.transfer_out;
  }
  return KIND_TILES[kind];
}
