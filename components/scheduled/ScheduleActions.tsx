import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ButtonRow } from "@/components/ButtonRow";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { MoneyButton } from "@/components/MoneyButton";
import { isClientError } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import type { ScheduleDetail } from "@/lib/scheduled/useSchedules";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

interface PendingChange {
  kind: "skip" | "cancel";
  /** Captured when the sheet opens, so a refresh cannot change which run is skipped. */
  dueDate: string;
}

/** Skips the next run or cancels the schedule, each after a confirmation. */
export function ScheduleActions({ schedule }: { schedule: ScheduleDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const api = useApi();
  const [pendingChange, setPendingChange] = useState<PendingChange>();
  const [isOpen, setIsOpen] = useState(false);

  const change = useAction(async ({ kind, dueDate }: PendingChange) => {
    const params = { path: { id: schedule.id } };
    try {
      await (kind === "skip"
        ? api.POST("/scheduled-transfers/{id}/skip", { params, body: { dueDate } })
        : api.POST("/scheduled-transfers/{id}/cancel", { params }));
      showToast(t(`scheduled.${kind}.done`));
    } catch (error) {
      if (!isClientError(error)) throw error;
      // The run was executed concurrently; the refresh shows its result.
      showToast(getErrorMessage(error), "negative");
    }
    setIsOpen(false);
  });

  /** Builds the sheet's message. It warns that cancelling does not stop a queued or pending run. */
  function buildMessage({ kind, dueDate }: PendingChange): string {
    const message = t(`scheduled.${kind}.message`, { date: formatDate(dueDate, "longDate") });
    if (kind === "skip") return message;
    const warnings = schedule.runs.flatMap((run) =>
      run.transferStatus === "queued" || run.transferStatus === "pending_approval"
        ? t(`scheduled.cancel.${run.transferStatus}`, { date: formatDate(run.dueDate) })
        : [],
    );
    return [message, ...warnings].join("\n\n");
  }

  function requestConfirmation(kind: PendingChange["kind"]) {
    change.clearError();
    setPendingChange({ kind, dueDate: schedule.nextDate ?? schedule.startDate });
    setIsOpen(true);
  }

  return (
    <>
      {schedule.canManage && (
        <ButtonRow>
          {schedule.upcomingDates.length > 1 && (
            <MoneyButton
              fill
              variant="secondary"
              label={t("scheduled.skip.action")}
              onPress={() => requestConfirmation("skip")}
            />
          )}
          <MoneyButton
            fill
            variant="danger"
            label={t("scheduled.cancel.action")}
            onPress={() => requestConfirmation("cancel")}
          />
        </ButtonRow>
      )}
      {pendingChange && (
        <ConfirmSheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title={t(`scheduled.${pendingChange.kind}.title`)}
          message={buildMessage(pendingChange)}
          error={change.error}
          confirm={{
            variant: pendingChange.kind === "skip" ? "primary" : "danger",
            label: t(`scheduled.${pendingChange.kind}.confirm`),
            isLoading: change.isRunning,
            onPress: () => change.run(pendingChange),
          }}
        />
      )}
    </>
  );
}
