import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { OtpStep } from "@/components/OtpStep";
import { useAction } from "@/lib/api/useAction";
import type { Application } from "@/lib/onboarding/useApplication";

import { StepProgress } from "./StepHeader";

interface PhoneStepProps {
  application: Application;
  onEditDetails: () => void;
}

export function PhoneStep({ application, onEditDetails }: PhoneStepProps) {
  const { t } = useTranslation();
  const verify = useAction(application.verifyPhone, { changesData: false });
  return (
    <OtpStep
      header={<StepProgress step="phone" />}
      subjectKey={`onboarding/${application.case.id}/${application.case.phone}`}
      requestChallenge={application.requestPhoneCode}
      onSubmit={verify.run}
      error={verify.error}
    >
      <Button variant="text" label={t("onboarding.details.edit")} onPress={onEditDetails} />
    </OtpStep>
  );
}
