import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import type { StatementLine } from "@/lib/accounts/statementFilter";
import { useFormat } from "@/lib/i18n/useFormat";
import { getLineTile } from "@/lib/tiles";
import { type Currency, Decimal } from "@/utils/money";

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
