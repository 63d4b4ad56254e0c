import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { formatOriginalAmount, getTransactionTitle } from "@/lib/cards/names";
import { useFormat } from "@/lib/i18n/useFormat";

import {
  APPEARANCES,
  type CardTransaction,
  getSignedAmount,
  getTransactionTile,
} from "./transactionAppearance";

function getSummary(item: CardTransaction, t: TFunction): string | false {
  if (!item.merchantName) return false;
  if (item.kind !== "purchase") return t(`cards.transactions.kinds.${item.kind}`);
  return item.installmentCount > 1
    ? t("cards.installments.count", { installmentCount: item.installmentCount })
    : t(`cards.categories.${item.category ?? "other"}`);
}

interface CardTransactionRowProps {
  item: CardTransaction;
  /** `time` is for a list that is grouped by day. */
  dateStyle: "time" | "dayMonth";
  onPress?: () => void;
}

export function CardTransactionRow({ item, dateStyle, onPress }: CardTransactionRowProps) {
  const { t } = useTranslation();
  const { language, formatBalance, formatDate } = useFormat();
  const { amount, signed } = getSignedAmount(item);
  return (
    <ListRow
      leading={<IconTile {...getTransactionTile(item)} />}
      title={getTransactionTitle(item, t)}
      subtitle={[getSummary(item, t), formatDate(item.createdAt, dateStyle)]
        .filter(Boolean)
        .join(" · ")}
      value={formatBalance(amount, "TRY", { signed })}
      valueColor={APPEARANCES[item.kind].color}
      valueCaption={formatOriginalAmount(item, language)}
      onPress={onPress}
    />
  );
}
