import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ConfirmButton";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

export function WithdrawApplicationButton({ financingId }: { financingId: string }) {
  const { t } = useTranslation();
  const api = useApi();

  async function withdrawApplication() {
    await api.POST("/financing/{id}/cancel", { params: { path: { id: financingId } } });
    // The updated status is scrolled out of view, so a toast confirms the withdrawal.
    showToast(t("financing.detail.withdrawn"));
  }

  return (
    <ConfirmButton
      label={t("financing.detail.withdraw")}
      title={t("financing.detail.withdrawTitle")}
      message={t("financing.detail.withdrawMessage")}
      confirmLabel={t("financing.detail.withdrawConfirm")}
      onConfirm={withdrawApplication}
    />
  );
}
