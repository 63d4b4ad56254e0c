import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { STATUS_APPEARANCES } from "@/components/transfers/appearances";
import { useFormat } from "@/lib/i18n/useFormat";
import type { ScheduleDetail } from "@/lib/scheduled/useSchedules";
import { getDisplayStatus } from "@/lib/transfers/useTransfer";

/** The error codes of a failed run that have a translation. */
const FAILURE_CAUSES = [
  "insufficient_funds",
  "daily_transfer_limit_exceeded",
  "recipient_not_found",
  "account_closed",
  "forbidden",
  "no_eligible_approver",
  "easy_address_not_found",
  "easy_address_holder_changed",
] as const;

export function UpcomingRuns({ dates }: { dates: string[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (dates.length === 0) return null;
  return (
    <ListCard title={t("scheduled.detail.upcoming")}>
      {dates.map((day, index) => (
        <ListRow
          key={day}
          icon="time-outline"
          tone={index === 0 ? "primary" : "info"}
          title={formatDate(day, "longDate")}
          subtitle={index === 0 ? t("scheduled.detail.next") : undefined}
        />
      ))}
    </ListCard>
  );
}

export function PastRuns({ runs }: { runs: ScheduleDetail["runs"] }) {
  const { t } = useTranslation();
  if (runs.length === 0) return null;
  return (
    <ListCard title={t("scheduled.detail.past")}>
      {runs.map((run) => (
        <PastRunRow key={run.dueDate} run={run} />
      ))}
    </ListCard>
  );
}

function PastRunRow({ run }: { run: ScheduleDetail["runs"][number] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { transferId, transferStatus, correctedAt } = run;
  const title = formatDate(run.dueDate, "longDate");

  if (transferId && transferStatus) {
    const status = getDisplayStatus({
      status: transferStatus,
      isAccepted: !run.isAwaitingCore,
      correctedAt,
    });
    return (
      <ListRow
        {...STATUS_APPEARANCES[status]}
        title={title}
        subtitle={t(`transfers.statuses.${status}`)}
        onPress={() => navigation.navigate("TransferReceipt", { transferId })}
      />
    );
  }
  if (run.status === "skipped") {
    return (
      <ListRow
        icon="play-skip-forward-outline"
        tone="warning"
        title={title}
        subtitle={t(run.errorCode ? "scheduled.detail.overdue" : "scheduled.detail.skipped")}
      />
    );
  }
  const cause = FAILURE_CAUSES.find((code) => code === run.errorCode) ?? "other";
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="negative"
      title={title}
      subtitle={t(`scheduled.failures.${cause}`)}
    />
  );
}
