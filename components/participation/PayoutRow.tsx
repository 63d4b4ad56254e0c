import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useFormat } from "@/lib/i18n/useFormat";
import { hasLoss, type ParticipationTerm } from "@/lib/participation/labels";
import { KIND_TILES } from "@/lib/tiles";
import type { Currency } from "@/utils/money";

const APPEARANCES = {
  profit: { ...KIND_TILES.profit_share, valueColor: "positive" },
  loss: { ...KIND_TILES.participation_loss, valueColor: "negative" },
  withdrawn: { ...KIND_TILES.participation_withdrawal, valueColor: "text" },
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
