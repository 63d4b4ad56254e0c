import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { LargeAmount } from "@/components/LargeAmount";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ScheduleActions } from "@/components/scheduled/ScheduleActions";
import { ScheduleDetails } from "@/components/scheduled/ScheduleDetails";
import { ScheduleNotices } from "@/components/scheduled/ScheduleNotices";
import { PastRuns, UpcomingRuns } from "@/components/scheduled/ScheduleRuns";
import { useSchedule } from "@/lib/scheduled/useSchedules";

export function ScheduledTransferDetailScreen({
  navigation,
  route,
}: ScreenProps<"ScheduledTransferDetail">) {
  const { t } = useTranslation();
  const { scheduledTransferId, result } = route.params;
  const query = useSchedule(scheduledTransferId);

  const footer = result ? (
    <Button label={t("common.done")} onPress={navigation.goBack} />
  ) : (
    query.data && <ScheduleActions schedule={query.data} />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(schedule) => {
          const { status, frequency } = schedule;
          const tone = status === "active" ? "primary" : "textMuted";
          const isStopped = status === "active" && schedule.addressProblem !== null;
          const statusText = t(
            isStopped ? "scheduled.address.stopped" : `scheduled.statuses.${status}`,
          );
          const header = result
            ? { title: t(`scheduled.detail.${result}`) }
            : ({ title: schedule.toName, icon: "calendar-outline", tone } as const);
          return (
            <>
              <ResultHeader {...header}>
                <LargeAmount amount={schedule.amount} currency={schedule.currency} />
                <Badge
                  tone={isStopped ? "negative" : tone}
                  label={`${t(`scheduled.frequencies.${frequency}`)} · ${statusText}`}
                />
              </ResultHeader>
              <ScheduleNotices schedule={schedule} />
              {schedule.canChange && !result && (
                <MoneyButton
                  variant="secondary"
                  icon="create-outline"
                  label={t("scheduled.change.title")}
                  onPress={() => navigation.navigate("ScheduleAmount", { scheduledTransferId })}
                />
              )}
              <UpcomingRuns dates={schedule.upcomingDates} />
              <PastRuns runs={schedule.runs} />
              <ScheduleDetails schedule={schedule} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
