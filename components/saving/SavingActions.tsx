import { useTranslation } from "react-i18next";

import { ButtonRow } from "@/components/ButtonRow";
import { ConfirmButton } from "@/components/ConfirmButton";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

/** Skips the run of `nextDate` or cancels the order, each after a confirmation. */
export function SavingActions({ orderId, nextDate }: { orderId: string; nextDate: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const api = useApi();
  const params = { path: { id: orderId } };

  function buildProps(kind: "skip" | "cancel", send: () => Promise<unknown>) {
    return {
      label: t(`saving.${kind}.action`),
      title: t(`saving.${kind}.title`),
      message: t(`saving.${kind}.message`, { date: formatDate(nextDate, "longDate") }),
      confirmLabel: t(`saving.${kind}.confirm`),
      onConfirm: () => send().then(() => showToast(t(`saving.${kind}.done`))),
    };
  }

  return (
    <ButtonRow>
      {/* The key closes the sheet if a refresh changes which run is next. */}
      <ConfirmButton
        key={nextDate}
        fill
        variant="secondary"
        {...buildProps("skip", () =>
          api.POST("/saving-orders/{id}/skip", { params, body: { dueDate: nextDate } }),
        )}
      />
      <ConfirmButton
        fill
        {...buildProps("cancel", () => api.POST("/saving-orders/{id}/cancel", { params }))}
      />
    </ButtonRow>
  );
}
