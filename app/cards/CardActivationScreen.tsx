import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CodeInput } from "@/components/CodeInput";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { StepHeading } from "@/components/StepHeading";
import { CardFace } from "@/components/cards/CardFace";
import { useAction } from "@/lib/api/useAction";
import { useCards } from "@/lib/cards/useCards";
import { playResultHaptic } from "@/lib/haptics";
import { useApi } from "@/lib/services";

const DIGIT_COUNT = 6;

export function CardActivationScreen({ navigation, route }: ScreenProps<"CardActivation">) {
  const { t } = useTranslation();
  const api = useApi();
  const { cardId } = route.params;
  const card = useCards().data?.find(({ id }) => id === cardId);
  const [digits, setDigits] = useState("");
  const [isActivated, setIsActivated] = useState(false);
  const activation = useAction(async (lastSixDigits: string) => {
    const params = { path: { id: cardId } };
    await api.POST("/cards/{id}/activate", { params, body: { lastSixDigits } });
    playResultHaptic("success");
    setIsActivated(true);
  });

  async function changeDigits(typedDigits: string) {
    if (activation.isRunning) return;
    setDigits(typedDigits);
    if (typedDigits.length < DIGIT_COUNT) return;
    await activation.run(typedDigits);
    setDigits("");
  }

  if (isActivated) {
    const footer = (
      <>
        <Button
          label={t("cards.activation.setPin")}
          onPress={() => navigation.replace("CardPin", { cardId })}
        />
        <Button variant="secondary" label={t("common.done")} onPress={navigation.goBack} />
      </>
    );
    return (
      <Screen footer={footer}>
        <ResultHeader
          title={t("cards.activation.doneTitle")}
          message={t("cards.activation.doneMessage")}
        />
        {card?.status === "active" && <CardFace card={card} />}
      </Screen>
    );
  }
  return (
    <Screen>
      <StepHeading title={t("cards.activation.heading")} message={t("cards.activation.message")} />
      <CodeInput
        label={t("cards.activation.label")}
        length={DIGIT_COUNT}
        value={digits}
        onChangeText={changeDigits}
        hasError={Boolean(activation.error) && digits === ""}
      />
      <ErrorBanner error={activation.error} />
    </Screen>
  );
}
