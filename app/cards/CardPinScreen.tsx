import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CodeInput } from "@/components/CodeInput";
import { LargeTitle } from "@/components/LargeTitle";
import { OtpStep } from "@/components/OtpStep";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PaymentDetails } from "@/components/cards/PaymentDetails";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { isWeakPin, PIN_LENGTH } from "@/lib/cards/pin";
import { playResultHaptic } from "@/lib/haptics";
import { useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";

/** The steps share one screen, so that the PIN never enters the navigation state. */
export function CardPinScreen({ navigation, route }: ScreenProps<"CardPin">) {
  const { t } = useTranslation();
  const api = useApi();
  const { cardId } = route.params;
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
        <PaymentDetails cardId={cardId} />
      </Screen>
    );
  }
  if (pin === undefined) return <PinEntry cardId={cardId} onComplete={setPin} />;
  return (
    <OtpStep
      subjectKey={`card-pin/${cardId}`}
      requestChallenge={() => getData(api.POST("/cards/{id}/pin/challenge", { params }))}
      onSubmit={(proof) => savePin.run({ ...proof, pin })}
      error={savePin.error}
    >
      <PaymentDetails cardId={cardId} />
    </OtpStep>
  );
}

function PinEntry({ cardId, onComplete }: { cardId: string; onComplete: (pin: string) => void }) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState("");
  const [firstPin, setFirstPin] = useState<string>();
  const [errorKey, setErrorKey] = useState<"cards.errors.weak_pin" | "cards.pin.mismatch">();
  const step = firstPin === undefined ? "enter" : "repeat";

  function refusePin(key: typeof errorKey) {
    playResultHaptic("error");
    setErrorKey(key);
    setFirstPin(undefined);
  }

  function changeDigits(value: string) {
    setErrorKey(undefined);
    if (value.length < PIN_LENGTH) return setDigits(value);
    setDigits("");
    if (firstPin === undefined) {
      if (isWeakPin(value)) refusePin("cards.errors.weak_pin");
      else setFirstPin(value);
    } else if (value === firstPin) onComplete(value);
    else refusePin("cards.pin.mismatch");
  }

  return (
    <Screen>
      <Stack gap="xs">
        <LargeTitle title={t(`cards.pin.${step}.title`)} />
        <Text color="textMuted">{t(`cards.pin.${step}.hint`)}</Text>
      </Stack>
      <CodeInput
        label={t(`cards.pin.${step}.title`)}
        length={PIN_LENGTH}
        secureTextEntry
        autoComplete="off"
        textContentType="none"
        value={digits}
        onChangeText={changeDigits}
        hasError={errorKey !== undefined}
      />
      {errorKey && <Banner tone="negative" message={t(errorKey)} />}
      <PaymentDetails cardId={cardId} />
    </Screen>
  );
}
