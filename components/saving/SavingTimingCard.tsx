import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { DateField } from "@/components/DateField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { getServerTime } from "@/lib/api/serverClock";
import type { SavingOrderRequest } from "@/lib/saving/useSavingOrders";
import { getIstanbulDay, shiftDay } from "@/utils/dates";

export type SavingTiming = Pick<SavingOrderRequest, "frequency" | "startDate">;

const FREQUENCIES = ["weekly", "monthly"] as const;
const MAX_START_DELAY_DAYS = 365;
const SHORTEST_MONTH_DAYS = 28;

export function getEarliestStartDate(): string {
  return shiftDay(getIstanbulDay(getServerTime()), 1);
}

interface SavingTimingCardProps {
  timing: SavingTiming;
  onChange: (timing: SavingTiming) => void;
}

export function SavingTimingCard({ timing, onChange }: SavingTimingCardProps) {
  const { t } = useTranslation();
  const earliestDate = getEarliestStartDate();
  const exceedsShortestMonth =
    timing.frequency === "monthly" && Number(timing.startDate.slice(-2)) > SHORTEST_MONTH_DAYS;
  return (
    <Card>
      <SegmentedControl
        options={FREQUENCIES.map((value) => ({ value, label: t(`saving.frequencies.${value}`) }))}
        value={timing.frequency}
        onChange={(frequency) => onChange({ ...timing, frequency })}
      />
      <DateField
        label={t("saving.terms.startDate")}
        hint={exceedsShortestMonth ? t("saving.form.hints.shortMonths") : undefined}
        value={timing.startDate}
        onChange={(startDate) => onChange({ ...timing, startDate })}
        minimumDate={earliestDate}
        maximumDate={shiftDay(earliestDate, MAX_START_DELAY_DAYS - 1)}
      />
    </Card>
  );
}
