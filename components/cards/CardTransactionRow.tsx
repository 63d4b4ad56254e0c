import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useFormat } from "@/lib/i18n/useFormat";

import { CATEGORY_ICONS } from "./categories";
import {
  APPEARANCES,
  type CardTransaction,
  getSignedAmount,
  getTitle,
} from "./transactionAppearance";

function getSummary(item: CardTransaction, t: TFunction): string | false {
  if (item.kind === "debt_payment") return false;
  if (item.kind !== "purchase") return t(`cards.transactions.kinds.${item.kind}`);
  return item.installmentCount > 1
    ? t("cards.installments.count", { installmentCount: item.installmentCount })
    : t(`cards.categories.${item.category ?? "other"}`);
}

interface CardTransactionRowProps {
  item: CardTransaction;
  /** `time` is for a list that is grouped by day. */
  dateStyle: "time" | "dayMonth";
  onPress: () => void;
}

export function CardTransactionRow({ item, dateStyle, onPress }: CardTransactionRowProps) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const { icon, color } = APPEARANCES[item.kind];
  const { amount, signed } = getSignedAmount(item);
  return (
    <ListRow
      icon={icon ?? CATEGORY_ICONS[item.category ?? "other"]}
      title={getTitle(item, t)}
      subtitle={[getSummary(item, t), formatDate(item.createdAt, dateStyle)]
        .filter(Boolean)
        .join(" · ")}
      value={formatBalance(amount, "TRY", { signed })}
      valueColor={color}
      onPress={onPress}
    />
  );
}
