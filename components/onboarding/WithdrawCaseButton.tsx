import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ConfirmButton";
import type { Application } from "@/lib/onboarding/useApplication";

export function WithdrawCaseButton({ application }: { application: Application }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      variant="text"
      label={t("onboarding.withdraw.action")}
      title={t("onboarding.withdraw.title")}
      message={t("onboarding.withdraw.message")}
      confirmLabel={t("onboarding.withdraw.confirm")}
      onConfirm={application.withdraw}
    />
  );
}
