import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { StatementLine } from "@/lib/accounts/statementFilter";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Tone } from "@/styles/theme";
import { type Currency, Decimal } from "@/utils/money";

interface Tile {
  icon: IconName;
  tone: Tone;
}

/** Transfers have none: their arrow follows the direction. */
const KIND_TILES: Partial<Record<StatementLine["kind"], Tile>> = {
  fee: { icon: "receipt-outline", tone: "textMuted" },
  tax: { icon: "receipt-outline", tone: "textMuted" },
  reversal: { icon: "arrow-undo-outline", tone: "info" },
  cash_deposit: { icon: "cash-outline", tone: "olive" },
  cash_withdrawal: { icon: "cash-outline", tone: "olive" },
  card_purchase: { icon: "cart-outline", tone: "pink" },
  card_refund: { icon: "arrow-undo-outline", tone: "info" },
  card_payment: { icon: "card-outline", tone: "indigo" },
  bill_payment: { icon: "receipt-outline", tone: "indigo" },
  donation: { icon: "heart-outline", tone: "pink" },
  qr_payment: { icon: "qr-code-outline", tone: "pink" },
  fx_trade: { icon: "repeat-outline", tone: "purple" },
  gold_order: { icon: "cube-outline", tone: "warning" },
  participation_deposit: { icon: "leaf-outline", tone: "primary" },
  participation_withdrawal: { icon: "leaf-outline", tone: "primary" },
  participation_loss: { icon: "trending-down-outline", tone: "negative" },
  profit_share: { icon: "leaf-outline", tone: "positive" },
  financing: { icon: "calendar-outline", tone: "orange" },
  payroll: { icon: "people-outline", tone: "orange" },
  loan_repayment: { icon: "calendar-outline", tone: "orange" },
};

export function getLineTile(line: StatementLine): Tile {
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
  // A charge goes to the bank, not to the counterparty of the payment that caused it.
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
