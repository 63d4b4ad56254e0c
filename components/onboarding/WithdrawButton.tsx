import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useAction } from "@/lib/api/useAction";
import type { Application } from "@/lib/onboarding/useApplication";

export function WithdrawButton({ application }: { application: Application }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdraw = useAction(application.withdraw, { changesData: false });
  return (
    <>
      <Button
        variant="text"
        label={t("onboarding.withdraw.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("onboarding.withdraw.title")}
        message={t("onboarding.withdraw.message")}
        error={withdraw.error}
        confirm={{
          variant: "danger",
          label: t("onboarding.withdraw.confirm"),
          isLoading: withdraw.isRunning,
          onPress: withdraw.run,
        }}
      />
    </>
  );
}
