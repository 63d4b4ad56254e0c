import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ConfirmButton";
import type { Onboarding } from "@/lib/onboarding/useOnboardingCase";

export function WithdrawCaseButton({ onboarding }: { onboarding: Onboarding }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      variant="text"
      label={t("onboarding.withdraw.action")}
      title={t("onboarding.withdraw.title")}
      message={t("onboarding.withdraw.message")}
      confirmLabel={t("onboarding.withdraw.confirm")}
      onConfirm={onboarding.withdraw}
    />
  );
}
