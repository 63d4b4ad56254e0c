import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { useActiveSchedules } from "@/lib/scheduled/useSchedules";

import { ScheduleRow } from "./ScheduleRow";

const MAX_ROW_COUNT = 3;

/** Home's card of the next scheduled transfers. It is absent while there are none. */
export function UpcomingTransfers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schedules = useActiveSchedules().data ?? [];
  if (schedules.length === 0) return null;

  return (
    <ListCard
      title={t("scheduled.upcoming")}
      onSeeAll={() => navigation.navigate("ScheduledTransfers")}
    >
      {schedules.slice(0, MAX_ROW_COUNT).map((schedule) => (
        <ScheduleRow key={schedule.id} schedule={schedule} />
      ))}
    </ListCard>
  );
}
