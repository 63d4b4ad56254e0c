import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ConfirmButton";
import { useApi } from "@/lib/services";

export function WithdrawBulkPaymentButton({ bulkPaymentId }: { bulkPaymentId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const params = { path: { id: bulkPaymentId } };
  return (
    <ConfirmButton
      label={t("bulk.withdraw")}
      title={t("bulk.withdrawTitle")}
      message={t("bulk.withdrawMessage")}
      confirmLabel={t("bulk.withdrawConfirm")}
      onConfirm={() => api.POST("/bulk-payments/{id}/cancel", { params })}
    />
  );
}
