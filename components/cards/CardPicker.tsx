import { useTranslation } from "react-i18next";

import type { Option } from "@/components/OptionSheet";
import { PickerCard } from "@/components/PickerCard";
import { getCardName, getCardStateLabel } from "@/lib/cards/names";
import type { BankCard } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";

interface CardPickerProps {
  label: string;
  cards: BankCard[];
  cardId: string | undefined;
  onChange: (cardId: string) => void;
}

export function useCardOptions(cards: BankCard[]) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  return cards.map((card): Option<string> => ({
    value: card.id,
    title: getCardName(card, t),
    subtitle:
      getCardStateLabel(card, t) ??
      t("common.available", { amount: formatBalance(card.available, "TRY") }),
    icon: card.frozen ? "snow-outline" : "card-outline",
  }));
}

export function CardPicker({ label, cards, cardId, onChange }: CardPickerProps) {
  const options = useCardOptions(cards);
  return (
    <PickerCard
      label={label}
      icon="card-outline"
      options={options}
      value={cardId}
      onChange={onChange}
    />
  );
}
