import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ButtonRow } from "@/components/ButtonRow";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { MoneyButton } from "@/components/MoneyButton";
import { isRefusal } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import type { ScheduleDetail } from "@/lib/scheduled/useSchedules";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

interface Question {
  kind: "skip" | "cancel";
  /** Fixed when the sheet opens, so a refresh cannot change which run is skipped. */
  dueDate: string;
}

/** Skips the next run or cancels the schedule, each after a question. */
export function ScheduleActions({ schedule }: { schedule: ScheduleDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const api = useApi();
  const [question, setQuestion] = useState<Question>();
  const [isOpen, setIsOpen] = useState(false);

  const change = useAction(async ({ kind, dueDate }: Question) => {
    const params = { path: { id: schedule.id } };
    try {
      await (kind === "skip"
        ? api.POST("/scheduled-transfers/{id}/skip", { params, body: { dueDate } })
        : api.POST("/scheduled-transfers/{id}/cancel", { params }));
      showToast(t(`scheduled.${kind}.done`));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The run happened meanwhile, which the refreshed screen then shows.
      showToast(getErrorMessage(error), "negative");
    }
    setIsOpen(false);
  });

  function askQuestion(kind: Question["kind"]) {
    change.clearError();
    setQuestion({ kind, dueDate: schedule.nextDate ?? schedule.startDate });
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
              onPress={() => askQuestion("skip")}
            />
          )}
          <MoneyButton
            fill
            variant="danger"
            label={t("scheduled.cancel.action")}
            onPress={() => askQuestion("cancel")}
          />
        </ButtonRow>
      )}
      {question && (
        <ConfirmSheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title={t(`scheduled.${question.kind}.title`)}
          message={t(`scheduled.${question.kind}.message`, {
            date: formatDate(question.dueDate, "longDate"),
          })}
          error={change.error}
          confirm={{
            variant: question.kind === "skip" ? "primary" : "danger",
            label: t(`scheduled.${question.kind}.confirm`),
            isLoading: change.isRunning,
            onPress: () => change.run(question),
          }}
        />
      )}
    </>
  );
}
