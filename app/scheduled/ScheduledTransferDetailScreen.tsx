import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ScheduleActions } from "@/components/scheduled/ScheduleActions";
import { ScheduleDetails } from "@/components/scheduled/ScheduleDetails";
import { PastRuns, UpcomingRuns } from "@/components/scheduled/ScheduleRuns";
import { useSchedule } from "@/lib/scheduled/useSchedules";

export function ScheduledTransferDetailScreen({
  navigation,
  route,
}: ScreenProps<"ScheduledTransferDetail">) {
  const { t } = useTranslation();
  const { scheduledTransferId, isNew } = route.params;
  const query = useSchedule(scheduledTransferId);

  const footer = isNew ? (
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
          const header = isNew
            ? { title: t("scheduled.detail.created") }
            : ({ title: schedule.toName, icon: "calendar-outline", tone } as const);
          return (
            <>
              <ResultHeader {...header}>
                <LargeAmount amount={schedule.amount} currency={schedule.currency} />
                <Badge
                  tone={tone}
                  label={`${t(`scheduled.frequencies.${frequency}`)} · ${t(`scheduled.statuses.${status}`)}`}
                />
              </ResultHeader>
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
