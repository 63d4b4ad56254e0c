import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { DateField } from "@/components/DateField";
import type { IconName } from "@/components/Icon";
import { SelectField } from "@/components/SelectField";
import { getServerTime } from "@/lib/api/serverClock";
import type { TransferFormValues, TransferTiming } from "@/lib/transfers/formValues";
import { getIstanbulDay, shiftDay } from "@/utils/dates";

const DAYS_PER_YEAR = 365;
const MAX_DURATION_DAYS = 10 * DAYS_PER_YEAR;
const SHORTEST_MONTH_DAYS = 28;
const TIMINGS: { value: TransferTiming; icon: IconName }[] = [
  { value: "now", icon: "flash-outline" },
  { value: "once", icon: "calendar-clear-outline" },
  { value: "weekly", icon: "repeat-outline" },
  { value: "monthly", icon: "calendar-outline" },
];
const ENDINGS = ["never", "onDate"] as const;

/** The transfer form's execution time: now, on a later day, or recurring. */
export function TimingCard() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TransferFormValues>();
  const [timing, startDate, endDate] = useWatch({
    control,
    name: ["timing", "startDate", "endDate"],
  });
  const today = getIstanbulDay(getServerTime());
  const isRecurring = timing === "weekly" || timing === "monthly";
  const exceedsShortestMonth =
    timing === "monthly" && Number(startDate.slice(-2)) > SHORTEST_MONTH_DAYS;

  function changeStartDate(day: string) {
    setValue("startDate", day, { shouldDirty: true });
    if (endDate !== null && endDate < day) setValue("endDate", day);
  }

  return (
    <Card>
      <SelectField
        label={t("scheduled.form.timing")}
        options={TIMINGS.map((item) => ({ ...item, title: t(`scheduled.timings.${item.value}`) }))}
        value={timing}
        onChange={(value) => setValue("timing", value)}
      />
      {timing !== "now" && (
        <DateField
          label={t(isRecurring ? "scheduled.details.startDate" : "scheduled.details.date")}
          hint={exceedsShortestMonth ? t("scheduled.form.shortMonths") : undefined}
          value={startDate}
          onChange={changeStartDate}
          minimumDate={shiftDay(today, 1)}
          maximumDate={shiftDay(today, DAYS_PER_YEAR)}
        />
      )}
      {isRecurring && (
        <SelectField
          label={t("scheduled.details.ending")}
          options={ENDINGS.map((value) => ({ value, title: t(`scheduled.endings.${value}`) }))}
          value={endDate === null ? "never" : "onDate"}
          onChange={(value) =>
            setValue(
              "endDate",
              value === "never" ? null : (endDate ?? shiftDay(startDate, DAYS_PER_YEAR - 1)),
            )
          }
        />
      )}
      {isRecurring && endDate !== null && (
        <DateField
          label={t("scheduled.form.endDate")}
          value={endDate}
          onChange={(day) => setValue("endDate", day)}
          minimumDate={startDate}
          maximumDate={shiftDay(startDate, MAX_DURATION_DAYS)}
        />
      )}
    </Card>
  );
}
