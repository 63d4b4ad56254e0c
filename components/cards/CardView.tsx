import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { QueryView } from "@/components/QueryView";
import type { Query } from "@/lib/api/useApiQuery";
import type { BankCard } from "@/lib/cards/useCards";

interface CardViewProps {
  cards: Query<BankCard[]>;
  cardId: string;
  children: (card: BankCard) => ReactNode;
}

/** Renders one card of `cards`, or an error if the user no longer has access to it. */
export function CardView({ cards, cardId, children }: CardViewProps) {
  const { t } = useTranslation();
  return (
    <QueryView query={cards}>
      {(items) => {
        const card = items.find((item) => item.id === cardId);
        return card ? (
          children(card)
        ) : (
          <Banner tone="negative" message={t("common.errors.not_found")} />
        );
      }}
    </QueryView>
  );
}
