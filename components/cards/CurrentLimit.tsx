import { useTranslation } from "react-i18next";

import { DetailList } from "@/components/DetailList";
import { getCardName } from "@/lib/cards/names";
import { useCards } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";

import { CardView } from "./CardView";

export function CurrentLimit({ cardId }: { cardId: string }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  return (
    <CardView cards={useCards()} cardId={cardId}>
      {(card) => (
        <DetailList
          title={getCardName(card, t)}
          details={[
            {
              label: t("cards.limitChange.current"),
              value: card.limit && formatBalance(card.limit, "TRY"),
            },
            { label: t("cards.available.credit"), value: formatBalance(card.available, "TRY") },
          ]}
        />
      )}
    </CardView>
  );
}
