import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Schedule } from "@/lib/scheduled/useSchedules";

import { DateTile } from "./DateTile";

export function ScheduleRow({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const navigation = useNavigation();
  const { id, status, nextDate } = schedule;
  const frequency = t(`scheduled.frequencies.${schedule.frequency}`);

  return (
    <ListRow
      leading={nextDate ? <DateTile day={nextDate} /> : undefined}
      icon={status === "completed" ? "checkmark" : "close"}
      title={schedule.toName}
      subtitle={schedule.description ? `${frequency} · ${schedule.description}` : frequency}
      value={formatBalance(schedule.amount, schedule.currency)}
      valueCaption={status === "active" ? undefined : t(`scheduled.statuses.${status}`)}
      onPress={() => navigation.navigate("ScheduledTransferDetail", { scheduledTransferId: id })}
    />
  );
}
