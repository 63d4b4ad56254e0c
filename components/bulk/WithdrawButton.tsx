import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { MoneyButton } from "@/components/MoneyButton";
import { useAction } from "@/lib/api/useAction";
import { useApi } from "@/lib/services";

export function WithdrawButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const withdraw = useAction(async () => {
    await api.POST("/bulk-payments/{id}/cancel", { params: { path: { id } } });
    setIsOpen(false);
  });
  return (
    <>
      <MoneyButton variant="danger" label={t("bulk.withdraw")} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("bulk.withdrawTitle")}
        message={t("bulk.withdrawMessage")}
        error={withdraw.error}
        confirm={{
          variant: "danger",
          label: t("bulk.withdrawConfirm"),
          isLoading: withdraw.isRunning,
          onPress: withdraw.run,
        }}
      />
    </>
  );
}
