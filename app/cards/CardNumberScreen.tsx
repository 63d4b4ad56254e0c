import { setStringAsync } from "expo-clipboard";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { CountdownBar } from "@/components/CountdownBar";
import { DetailList } from "@/components/DetailList";
import { EmptyState } from "@/components/EmptyState";
import { OtpStep } from "@/components/OtpStep";
import { Screen } from "@/components/Screen";
import { CardFace } from "@/components/cards/CardFace";
import { PaymentDetails } from "@/components/cards/PaymentDetails";
import { getData } from "@/lib/api/client";
import { getServerTime } from "@/lib/api/serverClock";
import type { OtpProof, Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { formatExpiry } from "@/lib/cards/names";
import { type BankCard, useCards } from "@/lib/cards/useCards";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { useHasExpired } from "@/lib/useCountdown";

interface Display {
  secrets: Schemas["CardSecretsResponse"];
  startedAt: string;
  expiresAt: string;
}

/** Stores the card number only in component state, because the query cache is persisted. */
export function CardNumberScreen({ route }: ScreenProps<"CardNumber">) {
  const { t } = useTranslation();
  const api = useApi();
  const { cardId } = route.params;
  const card = useCards().data?.find(({ id }) => id === cardId);
  const params = { path: { id: cardId } };
  const [step, setStep] = useState<Display | "confirming" | "hidden">("confirming");
  const fetching = useAction(
    async (body: OtpProof) => {
      const secrets = await getData(api.POST("/cards/{id}/number", { params, body }));
      const now = getServerTime();
      setStep({
        secrets,
        startedAt: new Date(now).toISOString(),
        expiresAt: new Date(now + secrets.displaySeconds * 1000).toISOString(),
      });
    },
    { changesData: false },
  );

  if (step === "confirming") {
    return (
      <OtpStep
        subjectKey={`card-number/${cardId}`}
        reviewed={card ? { details: [card.lastFourDigits] } : null}
        requestChallenge={() => getData(api.POST("/cards/{id}/number/challenge", { params }))}
        onSubmit={fetching.run}
        error={fetching.error}
      >
        <PaymentDetails cardId={cardId} />
      </OtpStep>
    );
  }
  return (
    <Screen>
      {card && <CardFace card={card} />}
      {step === "hidden" ? (
        <EmptyState
          icon="eye-off-outline"
          title={t("cards.number.hiddenTitle")}
          message={t("cards.number.hiddenMessage")}
          action={{ label: t("cards.number.showAgain"), onPress: () => setStep("confirming") }}
        />
      ) : (
        <CardSecrets card={card} display={step} onExpired={() => setStep("hidden")} />
      )}
    </Screen>
  );
}

interface CardSecretsProps {
  card: BankCard | undefined;
  display: Display;
  onExpired: () => void;
}

function CardSecrets({ card, display: { secrets, ...period }, onExpired }: CardSecretsProps) {
  const { t } = useTranslation();
  const hasExpired = useHasExpired(period.expiresAt);
  useEffect(() => {
    if (hasExpired) onExpired();
  }, [hasExpired, onExpired]);

  async function copyNumber() {
    await setStringAsync(secrets.cardNumber);
    showToast(t("cards.number.copied"));
  }

  return (
    <>
      <DetailList
        details={[
          {
            label: t("cards.number.cardNumber"),
            value: secrets.cardNumber.replace(/\d{4}(?=\d)/g, "$& "),
          },
          { label: t("cards.number.expiry"), value: card && formatExpiry(card) },
          { label: t("cards.number.securityCode"), value: secrets.securityCode },
        ]}
      />
      <CountdownBar label={t("cards.number.hidesIn")} {...period} />
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t("cards.number.copy")}
        onPress={copyNumber}
      />
    </>
  );
}
