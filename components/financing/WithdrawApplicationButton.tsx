import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { MoneyButton } from "@/components/MoneyButton";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { useApi } from "@/lib/services";

export function WithdrawApplicationButton({ financingId }: { financingId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const withdrawal = useAction(async () => {
    await getData(api.POST("/financing/{id}/cancel", { params: { path: { id: financingId } } }));
    setIsOpen(false);
  });
  return (
    <>
      <MoneyButton
        variant="danger"
        label={t("financing.detail.withdraw")}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("financing.detail.withdrawTitle")}
        message={t("financing.detail.withdrawMessage")}
        error={withdrawal.error}
        confirm={{
          variant: "danger",
          label: t("financing.detail.withdrawConfirm"),
          isLoading: withdrawal.isRunning,
          onPress: withdrawal.run,
        }}
      />
    </>
  );
}
