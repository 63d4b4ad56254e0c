import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { StatementLine } from "@/lib/accounts/statementFilter";
import { useFormat } from "@/lib/i18n/useFormat";
import { type Currency, Decimal } from "@/utils/money";

/** Transfers have none: their arrow follows the direction. */
const KIND_ICONS: Partial<Record<StatementLine["kind"], IconName>> = {
  fee: "receipt-outline",
  tax: "receipt-outline",
  reversal: "arrow-undo-outline",
  cash_deposit: "cash-outline",
  cash_withdrawal: "cash-outline",
  card_purchase: "cart-outline",
  card_refund: "arrow-undo-outline",
  card_payment: "card-outline",
  qr_payment: "qr-code-outline",
  fx_trade: "repeat-outline",
  gold_order: "cube-outline",
  participation_deposit: "leaf-outline",
  participation_withdrawal: "leaf-outline",
  participation_loss: "trending-down-outline",
  profit_share: "leaf-outline",
  financing: "calendar-outline",
  loan_repayment: "calendar-outline",
};

export function getLineIcon(line: StatementLine): IconName {
  const isCredit = new Decimal(line.amount).isPositive();
  return KIND_ICONS[line.kind] ?? (isCredit ? "arrow-down-outline" : "arrow-up-outline");
}

interface StatementRowProps {
  line: StatementLine;
  currency: Currency;
  onPress: () => void;
}

export function StatementRow({ line, currency, onPress }: StatementRowProps) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const kindName = t(`accounts.kinds.${line.kind}`);
  // A charge goes to the bank, not to the counterparty of the payment that caused it.
  const isCharge = line.kind === "fee" || line.kind === "tax";
  const [title, detail] =
    isCharge || !line.counterparty ? [kindName, line.counterparty] : [line.counterparty, kindName];

  return (
    <ListRow
      icon={getLineIcon(line)}
      title={title}
      subtitle={[detail, formatDate(line.date, "time")].filter(Boolean).join(" · ")}
      value={formatBalance(line.amount, currency, { signed: true })}
      valueColor={new Decimal(line.amount).isPositive() ? "positive" : "text"}
      valueCaption={formatBalance(line.balanceAfter, currency)}
      onPress={onPress}
    />
  );
}
