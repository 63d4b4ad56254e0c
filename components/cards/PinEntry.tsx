import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { CodeInput } from "@/components/CodeInput";
import { Screen } from "@/components/Screen";
import { StepHeading } from "@/components/StepHeading";
import { isWeakPin, PIN_LENGTH } from "@/lib/cards/pin";
import { playResultHaptic } from "@/lib/haptics";
import { useStepBack } from "@/lib/navigation";

import { PaymentDetails } from "./PaymentDetails";

/** Asks for a new PIN twice, and calls `onComplete` when both entries match. */
export function PinEntry({
  cardId,
  onComplete,
}: {
  cardId: string;
  onComplete: (pin: string) => void;
}) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState("");
  const [firstPin, setFirstPin] = useState<string>();
  const [errorKey, setErrorKey] = useState<"cards.errors.weak_pin" | "cards.pin.mismatch">();
  const step = firstPin === undefined ? "enter" : "repeat";

  useStepBack(firstPin !== undefined, () => {
    setDigits("");
    setFirstPin(undefined);
  });

  function rejectPin(key: typeof errorKey) {
    playResultHaptic("error");
    setErrorKey(key);
    setFirstPin(undefined);
  }

  function changeDigits(value: string) {
    setErrorKey(undefined);
    if (value.length < PIN_LENGTH) return setDigits(value);
    setDigits("");
    if (firstPin === undefined) {
      if (isWeakPin(value)) rejectPin("cards.errors.weak_pin");
      else setFirstPin(value);
    } else if (value === firstPin) onComplete(value);
    else rejectPin("cards.pin.mismatch");
  }

  return (
    <Screen>
      <StepHeading title={t(`cards.pin.${step}.title`)} message={t(`cards.pin.${step}.hint`)} />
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
