import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import type { Schemas } from "@/lib/api/types";
import type { BankCard } from "@/lib/cards/useCards";

const EXPLAINED_RESTRICTIONS = [
  "card_closed",
  "card_expired",
  "card_suspended",
  "payment_overdue",
] as const;

/** Shows the card's restriction and the status of its open order. */
export function CardNotices({ card }: { card: BankCard }) {
  const { t } = useTranslation();
  const restriction = EXPLAINED_RESTRICTIONS.find((reason) => reason === card.restriction);
  return (
    <>
      {restriction && <Banner tone="negative" message={t(`cards.restrictions.${restriction}`)} />}
      {card.order && <OrderBanner order={card.order} canManage={card.canManage} />}
    </>
  );
}

interface OrderBannerProps {
  order: Schemas["CardOrderResponse"];
  canManage: boolean;
}

export function OrderBanner({ order, canManage }: OrderBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cardId, address } = order;
  if (order.status === "shipped" && cardId !== null) {
    const activation = {
      label: t("cards.activation.title"),
      onPress: () => navigation.navigate("CardActivation", { cardId }),
    };
    return (
      <Banner
        icon="mail-outline"
        message={address ? t("cards.order.shipped", { address }) : t("cards.order.onItsWay")}
        action={canManage ? activation : undefined}
      />
    );
  }
  if (address !== null) return <Banner icon="time-outline" message={t("cards.order.preparing")} />;
  const addressEntry = {
    label: t("cards.order.addAddress"),
    onPress: () => navigation.navigate("ContactDetails"),
  };
  return (
    <Banner
      tone="warning"
      message={t("cards.order.needsAddress")}
      action={canManage ? addressEntry : undefined}
    />
  );
}
