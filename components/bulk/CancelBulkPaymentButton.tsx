import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ConfirmButton";
import { useApi } from "@/lib/services";

export function CancelBulkPaymentButton({ bulkPaymentId }: { bulkPaymentId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const params = { path: { id: bulkPaymentId } };
  return (
    <ConfirmButton
      fill
      label={t("bulk.cancel")}
      title={t("bulk.cancelTitle")}
      message={t("bulk.cancelMessage")}
      confirmLabel={t("bulk.cancelConfirm")}
      onConfirm={() => api.POST("/bulk-payments/{id}/cancel", { params })}
    />
  );
}
