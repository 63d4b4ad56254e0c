import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import type { BankCard } from "@/lib/cards/useCards";
import { KIND_TILES } from "@/lib/tiles";
import { Decimal } from "@/utils/money";

/** Lists a card's less frequent actions. The caller checks `card.canManage`. */
export function CardMenu({ card }: { card: BankCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { cardId: card.id };
  const canUsePoints = Decimal.min(card.rewardPoints, card.debt ?? 0).greaterThan(0);
  return (
    <ListCard title={t("cards.manage.title")}>
      {card.billing && (
        <ListRow
          icon="repeat-outline"
          tone="indigo"
          title={t("cards.billing.title")}
          subtitle={t("cards.billing.hint")}
          onPress={() => navigation.navigate("CardBilling", params)}
        />
      )}
      {canUsePoints && (
        <ListRow
          icon="star-outline"
          tone={KIND_TILES.card_payment.tone}
          title={t("cards.points.title")}
          onPress={() => navigation.navigate("CardPoints", params)}
        />
      )}
      {card.billing && (
        <ListRow
          icon="speedometer-outline"
          tone="info"
          title={t("cards.limitChange.title")}
          onPress={() => navigation.navigate("CardLimit", params)}
        />
      )}
      {card.virtual ? (
        <ListRow
          icon="create-outline"
          title={t("cards.virtual.editTitle")}
          onPress={() => navigation.navigate("VirtualCardSettings", params)}
        />
      ) : (
        <ListRow
          icon="warning-outline"
          tone="negative"
          title={t("cards.loss.title")}
          subtitle={t("cards.loss.hint")}
          onPress={() => navigation.navigate("CardLoss", params)}
        />
      )}
    </ListCard>
  );
}
