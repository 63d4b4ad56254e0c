import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { MoneyButton } from "@/components/MoneyButton";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { useApi } from "@/lib/services";

export function CancelRepaymentButton({ repaymentId }: { repaymentId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const [isOpen, setIsOpen] = useState(false);
  const cancellation = useAction(async () => {
    const params = { path: { id: repaymentId } };
    await getData(api.POST("/loan-repayments/{id}/cancel", { params }));
    setIsOpen(false);
  });
  const label = t("loans.repayment.cancel");
  return (
    <>
      <MoneyButton fill variant="danger" label={label} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("loans.repayment.cancelTitle")}
        message={t("loans.repayment.cancelMessage")}
        error={cancellation.error}
        confirm={{
          variant: "danger",
          label,
          isLoading: cancellation.isRunning,
          onPress: cancellation.run,
        }}
      />
    </>
  );
}
