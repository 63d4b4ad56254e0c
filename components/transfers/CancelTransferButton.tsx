import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ConfirmButton";
import { isClientError } from "@/lib/api/errors";
import { playResultHaptic } from "@/lib/haptics";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";
import type { TransferDetail } from "@/lib/transfers/useTransfer";

export function CancelTransferButton({ transfer }: { transfer: TransferDetail }) {
  const { t } = useTranslation();
  const api = useApi();

  async function cancelTransfer() {
    try {
      await api.POST("/transfers/{id}/cancel", { params: { path: { id: transfer.id } } });
      playResultHaptic("success");
    } catch (error) {
      if (!isClientError(error)) throw error;
      // The status changed concurrently; the refresh shows the new one.
      showToast(getErrorMessage(error), "negative");
    }
  }

  return (
    <ConfirmButton
      fill
      label={t("transfers.cancel.action")}
      title={t("transfers.cancel.title")}
      message={t(`transfers.cancel.${transfer.status === "queued" ? "queued" : "pending"}`)}
      confirmLabel={t("transfers.cancel.confirm")}
      onConfirm={cancelTransfer}
    />
  );
}
