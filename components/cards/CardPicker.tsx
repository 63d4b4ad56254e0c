import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { type Option, OptionSheet } from "@/components/OptionSheet";
import { getCardName } from "@/lib/cards/names";
import type { BankCard } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";

interface CardPickerProps {
  label: string;
  cards: BankCard[];
  cardId: string | undefined;
  onChange: (cardId: string) => void;
}

export function CardPicker({ label, cards, cardId, onChange }: CardPickerProps) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const options = cards.map((card): Option<string> => ({
    value: card.id,
    title: getCardName(card, t),
    subtitle: card.frozen
      ? t("cards.frozen")
      : t("common.available", { amount: formatBalance(card.available, "TRY") }),
    icon: card.frozen ? "snow-outline" : "card-outline",
  }));
  const selected = options.find((option) => option.value === cardId);

  return (
    <Card flush>
      <ListRow
        aria-label={[label, selected?.title, selected?.subtitle].filter(Boolean).join(", ")}
        title={selected?.title ?? label}
        subtitle={selected?.subtitle ?? t("common.select")}
        icon={selected?.icon ?? "card-outline"}
        trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={cardId}
        onChange={onChange}
      />
    </Card>
  );
}
