import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useFormat } from "@/lib/i18n/useFormat";
import { hasLoss, type ParticipationTerm } from "@/lib/participation/labels";
import type { Currency } from "@/utils/money";

const APPEARANCES = {
  profit: { icon: "leaf-outline", tone: "positive", valueColor: "positive" },
  loss: { icon: "trending-down-outline", tone: "negative", valueColor: "negative" },
  withdrawn: { icon: "exit-outline", tone: "warning", valueColor: "text" },
} as const;

interface PayoutRowProps {
  term: ParticipationTerm;
  currency: Currency;
  onPress: () => void;
}

export function PayoutRow({ term, currency, onPress }: PayoutRowProps) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const result = hasLoss(term) ? "loss" : "profit";
  const outcome = term.status === "withdrawn" ? "withdrawn" : result;
  return (
    <ListRow
      {...APPEARANCES[outcome]}
      title={t(`participation.detail.${outcome}`)}
      subtitle={formatDate(term.valuationDate)}
      value={formatBalance(term.netProfit, currency, { signed: true })}
      valueCaption={outcome === "withdrawn" ? t(`participation.detail.${result}`) : undefined}
      onPress={onPress}
    />
  );
}
