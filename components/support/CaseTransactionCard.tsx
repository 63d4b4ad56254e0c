import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { getLineTile } from "@/lib/tiles";

/** A statement line has a `category`; a saved case's transaction has none. */
type CaseTransactionCardProps = Schemas["CaseTransactionResponse"] &
  Partial<Pick<Schemas["StatementLine"], "category">>;

export function CaseTransactionCard({
  kind,
  amount,
  currency,
  counterparty,
  date,
  category = null,
}: CaseTransactionCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  return (
    <ListCard>
      <ListRow
        {...getLineTile({ kind, amount, category })}
        title={counterparty || t(`accounts.kinds.${kind}`)}
        subtitle={formatDate(date, "dateTime")}
        value={formatMoney(amount, currency, { signed: true })}
      />
    </ListCard>
  );
}
