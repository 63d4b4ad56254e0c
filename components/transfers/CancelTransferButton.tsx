import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { MoneyButton } from "@/components/MoneyButton";
import { isRefusal } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { playResultHaptic } from "@/lib/haptics";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import type { TransferDetail } from "@/lib/transfers/useTransfer";

export function CancelTransferButton({ transfer }: { transfer: TransferDetail }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const cancellation = useAction(async () => {
    try {
      await api.POST("/transfers/{id}/cancel", { params: { path: { id: transfer.id } } });
      playResultHaptic("success");
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // It was sent or decided meanwhile, which the refreshed receipt then shows.
      showToast(getErrorMessage(error), "negative");
    }
    setIsOpen(false);
  });

  return (
    <>
      {transfer.canCancel && (
        <MoneyButton
          fill
          variant="danger"
          label={t("transfers.cancel.action")}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("transfers.cancel.title")}
        message={t(`transfers.cancel.${transfer.status === "queued" ? "queued" : "pending"}`)}
        error={cancellation.error}
        confirm={{
          variant: "danger",
          label: t("transfers.cancel.confirm"),
          isLoading: cancellation.isRunning,
          onPress: cancellation.run,
        }}
      />
    </>
  );
}
