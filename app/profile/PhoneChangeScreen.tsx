import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { RecoveryBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormPhoneField } from "@/components/IdentityFields";
import { MoneyButton } from "@/components/MoneyButton";
import { OtpStep } from "@/components/OtpStep";
import { Screen } from "@/components/Screen";
import { StepHeading } from "@/components/StepHeading";
import { StepProgress } from "@/components/StepProgress";
import { getData } from "@/lib/api/client";
import type { OtpProof } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { requestOrReuseChallenge } from "@/lib/auth/useChallenge";
import { useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import { useSessionStore, useUser } from "@/lib/session/store";
import { showToast } from "@/lib/toast";
import { keepDigits } from "@/utils/text";

const STEPS = ["number", "confirmation", "verification"] as const;

/** Changes the phone number: the user confirms it, then enters a code sent to the new number. */
export function PhoneChangeScreen({ navigation }: ScreenProps<"PhoneChange">) {
  const { t } = useTranslation();
  const api = useApi();
  const user = useUser();
  const isPhoneActive = useIsPhoneActive();
  const { control, handleSubmit } = useForm({ mode: "onTouched", defaultValues: { phone: "" } });
  const [step, setStep] = useState<(typeof STEPS)[number]>("number");
  const [phone, setPhone] = useState("");
  useStepBack(step !== "number", () => setStep("number"));

  const verificationKey = `new-phone/${phone}`;
  const sendNewPhoneCode = (proof?: OtpProof) =>
    getData(api.POST("/profile/phone/verification", { body: { phone, proof } }));
  const confirmation = useAction(
    async (proof: OtpProof) => {
      await requestOrReuseChallenge(verificationKey, () => sendNewPhoneCode(proof));
      setStep("verification");
    },
    { changesData: false },
  );
  const change = useAction(async (proof: OtpProof) => {
    const changedUser = await getData(api.PUT("/profile/phone", { body: { phone, ...proof } }));
    useSessionStore.getState().updateUser(changedUser);
    showToast(t("profile.phoneChange.saved"));
    navigation.popTo("Profile");
  });

  const progress = <StepProgress steps={STEPS} step={step} />;
  const summary = <DetailList details={[{ label: t("profile.phoneChange.next"), value: phone }]} />;
  if (step === "verification") {
    return (
      <OtpStep
        key={step}
        header={progress}
        subjectKey={verificationKey}
        requestChallenge={sendNewPhoneCode}
        onSubmit={change.run}
        error={change.error}
      >
        {summary}
      </OtpStep>
    );
  }
  if (step === "confirmation") {
    return (
      <OtpStep
        key={step}
        header={progress}
        subjectKey={`phone-change/${phone}`}
        requestChallenge={() => getData(api.POST("/profile/phone/challenge", { body: { phone } }))}
        reviewed={{ recipient: keepDigits(phone).slice(-10) }}
        onSubmit={confirmation.run}
        error={confirmation.error}
      >
        {summary}
      </OtpStep>
    );
  }

  const submit = handleSubmit((values) => {
    confirmation.clearError();
    change.clearError();
    setPhone(values.phone);
    setStep("confirmation");
  });
  return (
    <Screen
      header={progress}
      footer={<MoneyButton label={t("common.continue")} onPress={submit} />}
    >
      <StepHeading
        title={t("profile.phoneChange.heading")}
        message={t("profile.phoneChange.period")}
      />
      <DetailList
        details={[{ label: t("profile.phoneChange.current"), value: user?.maskedPhone }]}
      />
      <Card>
        <FormPhoneField
          control={control}
          name="phone"
          label={t("profile.phoneChange.next")}
          autoComplete="tel"
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
      </Card>
      {!isPhoneActive && <RecoveryBanner message={t("profile.phoneChange.lostNumber")} />}
      <FormDiscardGuard control={control} />
    </Screen>
  );
}
