import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import type { Schemas } from "@/lib/api/types";

import { ScheduleList } from "./ScheduleList";

/** A row that opens the schedule of an estimate or an offer. */
export function ScheduleSheet({ schedule }: { schedule: Schemas["ScheduleRowResponse"][] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("loans.detail.schedule");
  return (
    <Card flush>
      <ListRow icon="calendar-outline" title={title} onPress={() => setIsOpen(true)} />
      <BottomSheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ScheduleList schedule={schedule} />
      </BottomSheet>
    </Card>
  );
}
