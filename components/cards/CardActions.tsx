import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionTiles } from "@/components/ActionTiles";
import type { BankCard } from "@/lib/cards/useCards";
import { playSelectionHaptic } from "@/lib/haptics";
import { useIsOffline } from "@/lib/network";

interface CardActionsProps {
  card: BankCard;
  onToggleFreeze: () => void;
}

export function CardActions({ card, onToggleFreeze }: CardActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const params = { cardId: card.id };
  const canUse = card.canManage && card.status === "active";
  return (
    <ActionTiles
      actions={[
        canUse && {
          icon: card.frozen ? "sunny-outline" : "snow-outline",
          label: t(card.frozen ? "cards.actions.unfreeze" : "cards.actions.freeze"),
          disabled: isOffline,
          onPress: () => {
            playSelectionHaptic();
            onToggleFreeze();
          },
        },
        canUse && {
          icon: card.virtual ? "eye-outline" : "keypad-outline",
          label: t(card.virtual ? "cards.number.action" : "cards.actions.pin"),
          disabled: isOffline,
          onPress: () => navigation.navigate(card.virtual ? "CardNumber" : "CardPin", params),
        },
        card.canManage &&
          card.status !== "closed" && {
            icon: "options-outline",
            label: t("cards.actions.controls"),
            onPress: () => navigation.navigate("CardControls", params),
          },
        card.billing
          ? {
              icon: "document-text-outline",
              label: t("cards.actions.statements"),
              onPress: () => navigation.navigate("CardStatements", params),
            }
          : {
              icon: "list-outline",
              label: t("cards.actions.transactions"),
              onPress: () => navigation.navigate("CardTransactions", params),
            },
      ]}
    />
  );
}
