import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ConfirmButton";
import { useApi } from "@/lib/services";

export function WithdrawApplicationButton({ financingId }: { financingId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const params = { path: { id: financingId } };
  return (
    <ConfirmButton
      label={t("financing.detail.withdraw")}
      title={t("financing.detail.withdrawTitle")}
      message={t("financing.detail.withdrawMessage")}
      confirmLabel={t("financing.detail.withdrawConfirm")}
      onConfirm={() => api.POST("/financing/{id}/cancel", { params })}
    />
  );
}
