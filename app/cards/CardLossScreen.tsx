import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { CardActionScreen } from "@/components/cards/CardActionScreen";
import { CardFace } from "@/components/cards/CardFace";
import { CardView } from "@/components/cards/CardView";
import { getData } from "@/lib/api/client";
import { useCardAction } from "@/lib/cards/useCardAction";
import { useCards } from "@/lib/cards/useCards";
import { useApi } from "@/lib/services";

const REASONS = ["lost", "stolen"] as const;

export function CardLossScreen({ navigation, route }: ScreenProps<"CardLoss">) {
  const { t } = useTranslation();
  const api = useApi();
  const { cardId } = route.params;
  const cards = useCards();
  const [reason, setReason] = useState<(typeof REASONS)[number]>("lost");
  const action = useCardAction(cardId, t("cards.loss.done"), (header) =>
    getData(
      api.POST("/cards/{id}/loss-reports", {
        params: { header, path: { id: cardId } },
        body: { reason },
      }),
    ),
  );
  const controlsAction = {
    label: t("cards.controls.title"),
    onPress: () => navigation.navigate("CardControls", { cardId }),
  };

  return (
    <CardActionScreen
      action={action}
      button={{ variant: "danger", label: t("cards.loss.confirm"), onPress: action.submit }}
      queries={[cards]}
    >
      <CardView cards={cards} cardId={cardId}>
        {(card) => <CardFace card={card} />}
      </CardView>
      <SegmentedControl
        options={REASONS.map((value) => ({ value, label: t(`cards.loss.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <Text variant="secondary">{t("cards.loss.message")}</Text>
      {reason === "lost" && (
        <Banner icon="snow-outline" message={t("cards.loss.freezeHint")} action={controlsAction} />
      )}
    </CardActionScreen>
  );
}
