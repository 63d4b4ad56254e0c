import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { OtpStep } from "@/components/OtpStep";
import { StepProgress } from "@/components/StepProgress";
import { useAction } from "@/lib/api/useAction";
import type { Onboarding } from "@/lib/onboarding/useOnboardingCase";

import { STEPS } from "./StepHeader";

interface PhoneStepProps {
  onboarding: Onboarding;
  onEditDetails: () => void;
}

export function PhoneStep({ onboarding, onEditDetails }: PhoneStepProps) {
  const { t } = useTranslation();
  const verify = useAction(onboarding.verifyPhone, { changesData: false });
  return (
    <OtpStep
      header={<StepProgress steps={STEPS} step="phone" />}
      subjectKey={`onboarding/${onboarding.case.id}/${onboarding.case.phone}`}
      requestChallenge={onboarding.requestPhoneCode}
      onSubmit={verify.run}
      error={verify.error}
    >
      <Button variant="text" label={t("onboarding.details.edit")} onPress={onEditDetails} />
    </OtpStep>
  );
}
