import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Schedule } from "@/lib/scheduled/useSchedules";
import { useCompactLayout } from "@/lib/useCompactLayout";

import { DateTile } from "./DateTile";

export function ScheduleRow({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const navigation = useNavigation();
  const isCompact = useCompactLayout();
  const { id, status, nextDate } = schedule;
  const frequency = t(`scheduled.frequencies.${schedule.frequency}`);
  // The compact layout omits `DateTile`, so `nextDate` is shown as text instead.
  const dateText = isCompact && nextDate && formatDate(nextDate, "dayMonth");
  const addressWarning = schedule.addressProblem && (
    <Text variant="caption" color="negative">
      {t("scheduled.address.stopped")}
    </Text>
  );

  return (
    <ListRow
      leading={nextDate && !isCompact ? <DateTile day={nextDate} /> : undefined}
      icon={status === "completed" ? "checkmark" : "close"}
      tone={status === "completed" ? "positive" : "textMuted"}
      title={schedule.toName}
      subtitle={[dateText, frequency, schedule.description].filter(Boolean).join(" · ")}
      value={formatBalance(schedule.amount, schedule.currency)}
      valueCaption={status === "active" ? addressWarning : t(`scheduled.statuses.${status}`)}
      onPress={() => navigation.navigate("ScheduledTransferDetail", { scheduledTransferId: id })}
    />
  );
}
