import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ListCard } from "@/components/Card";
import { ConfirmButton } from "@/components/ConfirmButton";
import type { IconName } from "@/components/Icon";
import { Screen } from "@/components/Screen";
import { SwitchRow } from "@/components/SwitchRow";
import { Text } from "@/components/Text";
import { CardFace } from "@/components/cards/CardFace";
import { CardView } from "@/components/cards/CardView";
import { finishCardFlow } from "@/lib/cards/flows";
import type { BankCard, CardControls } from "@/lib/cards/useCards";
import { useControlledCards } from "@/lib/cards/useControlledCards";
import { useIsOffline } from "@/lib/network";
import { useApi } from "@/lib/services";

export function CardControlsScreen({ route }: ScreenProps<"CardControls">) {
  const { t } = useTranslation();
  const api = useApi();
  const isOffline = useIsOffline();
  const { cards, changeControls } = useControlledCards();

  async function closeCard() {
    await api.POST("/cards/{id}/close", { params: { path: { id: route.params.cardId } } });
    finishCardFlow(t("cards.loss.done"));
  }

  const renderSwitch = (card: BankCard, name: keyof CardControls, icon: IconName) => (
    <SwitchRow
      icon={icon}
      title={t(`cards.controls.${name}.title`)}
      subtitle={t(`cards.controls.${name}.hint`)}
      isOn={card[name]}
      disabled={isOffline || !card.canManage}
      onChange={(isOn) => changeControls(card.id, { [name]: isOn })}
    />
  );

  return (
    <Screen queries={[cards]}>
      <CardView cards={cards} cardId={route.params.cardId}>
        {(card) => (
          <>
            <CardFace card={card} />
            <ListCard>{renderSwitch(card, "frozen", "snow-outline")}</ListCard>
            <ListCard>
              {renderSwitch(card, "onlineOn", "globe-outline")}
              {renderSwitch(card, "abroadOn", "airplane-outline")}
              {!card.virtual && renderSwitch(card, "contactlessOn", "radio-outline")}
            </ListCard>
            <Text variant="caption" color="textMuted">
              {t(card.frozen ? "cards.controls.frozenNote" : "cards.controls.note")}
            </Text>
            {card.canManage && (
              <ConfirmButton
                label={t("cards.closing.action")}
                title={t("cards.closing.title")}
                message={t(card.virtual ? "cards.closing.virtualMessage" : "cards.closing.message")}
                confirmLabel={t("cards.closing.action")}
                onConfirm={closeCard}
              />
            )}
          </>
        )}
      </CardView>
    </Screen>
  );
}
