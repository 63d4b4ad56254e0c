import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { OtpStep } from "@/components/OtpStep";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { CardFace } from "@/components/cards/CardFace";
import { PaymentDetails } from "@/components/cards/PaymentDetails";
import { PinEntry } from "@/components/cards/PinEntry";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useCards } from "@/lib/cards/useCards";
import { playResultHaptic } from "@/lib/haptics";
import { useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";

/**
 * Renders all steps of setting a PIN in one screen, so that the PIN is never in navigation state.
 */
export function CardPinScreen({ navigation, route }: ScreenProps<"CardPin">) {
  const { t } = useTranslation();
  const api = useApi();
  const { cardId } = route.params;
  const card = useCards().data?.find(({ id }) => id === cardId);
  const params = { path: { id: cardId } };
  const [pin, setPin] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);

  const savePin = useAction(async (body: OtpProof & { pin: string }) => {
    await api.POST("/cards/{id}/pin", { params, body });
    playResultHaptic("success");
    setIsSaved(true);
    setPin(undefined);
  });
  useStepBack(pin !== undefined, () => {
    savePin.clearError();
    setPin(undefined);
  });

  if (isSaved) {
    return (
      <Screen footer={<Button label={t("common.done")} onPress={navigation.goBack} />}>
        <ResultHeader title={t("cards.pin.savedTitle")} message={t("cards.pin.savedMessage")} />
        {card && <CardFace card={card} />}
      </Screen>
    );
  }
  if (pin === undefined) return <PinEntry cardId={cardId} onComplete={setPin} />;
  return (
    <OtpStep
      subjectKey={`card-pin/${cardId}`}
      reviewed={card ? { details: [card.lastFourDigits] } : null}
      requestChallenge={() => getData(api.POST("/cards/{id}/pin/challenge", { params }))}
      onSubmit={(proof) => savePin.run({ ...proof, pin })}
      error={savePin.error}
    >
      <PaymentDetails cardId={cardId} />
    </OtpStep>
  );
}
