import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { MoneyButton } from "@/components/MoneyButton";
import { SegmentedControl } from "@/components/SegmentedControl";
import { ScheduleRow } from "@/components/scheduled/ScheduleRow";
import { useApiPages } from "@/lib/api/useApiPages";
import { useCapability } from "@/lib/policies/capabilities";
import { useActiveSchedules } from "@/lib/scheduled/useSchedules";

const LISTS = ["active", "ended"] as const;

export function ScheduledTransfersScreen({ navigation }: ScreenProps<"ScheduledTransfers">) {
  const { t } = useTranslation();
  const canPay = useCapability("pay");
  const [list, setList] = useState<(typeof LISTS)[number]>("active");
  const queries = {
    active: useActiveSchedules(),
    ended: useApiPages("/scheduled-transfers/ended", {}),
  };

  return (
    <ListScreen
      query={queries[list]}
      getKey={(schedule) => schedule.id}
      renderItem={(schedule) => <ScheduleRow schedule={schedule} />}
      header={
        <SegmentedControl
          options={LISTS.map((value) => ({ value, label: t(`scheduled.lists.${value}.label`) }))}
          value={list}
          onChange={setList}
        />
      }
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t(`scheduled.lists.${list}.emptyTitle`)}
          message={t(`scheduled.lists.${list}.emptyMessage`)}
        />
      }
      footer={
        canPay && (
          <MoneyButton
            icon="add"
            label={t("scheduled.create")}
            onPress={() => navigation.navigate("TransferForm", { timing: "monthly" })}
          />
        )
      }
    />
  );
}
