import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { CATEGORY_TILES } from "@/components/cards/categories";
import type { StatementLine } from "@/lib/accounts/statementFilter";
import { useFormat } from "@/lib/i18n/useFormat";
import type { ActivityLine } from "@/lib/search/useTransactions";
import type { Tone } from "@/styles/theme";
import { type Currency, Decimal } from "@/utils/money";

interface Tile {
  icon: IconName;
  tone: Tone;
}

const REFUND_TILE: Tile = { icon: "arrow-undo-outline", tone: "positive" };

/** A transfer's tile is null, because it depends on the direction instead of the kind. */
const KIND_TILES: Record<StatementLine["kind"], Tile | null> = {
  havale: null,
  eft: null,
  fast: null,
  payroll: { icon: "people-outline", tone: "purple" },
  payroll_refund: REFUND_TILE,
  fee: { icon: "pricetag-outline", tone: "orange" },
  tax: { icon: "business-outline", tone: "indigo" },
  reversal: REFUND_TILE,
  cash_deposit: { icon: "cash-outline", tone: "positive" },
  cash_withdrawal: { icon: "cash-outline", tone: "olive" },
  card_purchase: { icon: "cart-outline", tone: "pink" },
  card_refund: REFUND_TILE,
  card_payment: { icon: "card-outline", tone: "indigo" },
  bill_payment: { icon: "receipt-outline", tone: "info" },
  donation: { icon: "heart-outline", tone: "pink" },
  qr_payment: { icon: "qr-code-outline", tone: "purple" },
  fx_trade: { icon: "repeat-outline", tone: "warning" },
  gold_order: { icon: "cube-outline", tone: "warning" },
  participation_deposit: { icon: "leaf-outline", tone: "olive" },
  participation_withdrawal: { icon: "leaf-outline", tone: "olive" },
  participation_loss: { icon: "trending-down-outline", tone: "negative" },
  profit_share: { icon: "leaf-outline", tone: "positive" },
  financing: { icon: "calendar-outline", tone: "orange" },
  loan_repayment: { icon: "calendar-outline", tone: "orange" },
};

/** `category` is present only in the lines of `GET /transactions`. */
export function getLineTile(line: StatementLine & Partial<Pick<ActivityLine, "category">>): Tile {
  if (line.kind === "card_purchase" && line.category && line.category !== "other") {
    return CATEGORY_TILES[line.category];
  }
  const isCredit = new Decimal(line.amount).isPositive();
  return (
    KIND_TILES[line.kind] ??
    (isCredit
      ? { icon: "arrow-down-outline", tone: "positive" }
      : { icon: "arrow-up-outline", tone: "primary" })
  );
}

interface StatementRowProps {
  line: StatementLine;
  currency: Currency;
  /** Replaces the balance under the amount. */
  caption?: string;
  onPress: () => void;
}

export function StatementRow({ line, currency, caption, onPress }: StatementRowProps) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const kindName = t(`accounts.kinds.${line.kind}`);
  // A fee or tax is titled by its kind, because `counterparty` is the payee of the related payment.
  const isCharge = line.kind === "fee" || line.kind === "tax";
  const [title, detail] =
    isCharge || !line.counterparty ? [kindName, line.counterparty] : [line.counterparty, kindName];

  return (
    <ListRow
      {...getLineTile(line)}
      title={title}
      subtitle={[detail, formatDate(line.date, "time")].filter(Boolean).join(" · ")}
      value={formatBalance(line.amount, currency, { signed: true })}
      valueColor={new Decimal(line.amount).isPositive() ? "positive" : "text"}
      valueCaption={caption ?? formatBalance(line.balanceAfter, currency)}
      onPress={onPress}
    />
  );
}
