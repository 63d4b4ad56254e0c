import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/ConfirmButton";
import { useApi } from "@/lib/services";

export function CancelRepaymentButton({ repaymentId }: { repaymentId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const params = { path: { id: repaymentId } };
  return (
    <ConfirmButton
      fill
      label={t("loans.repayment.cancel")}
      title={t("loans.repayment.cancelTitle")}
      message={t("loans.repayment.cancelMessage")}
      confirmLabel={t("loans.repayment.cancelConfirm")}
      onConfirm={() => api.POST("/loan-repayments/{id}/cancel", { params })}
    />
  );
}
