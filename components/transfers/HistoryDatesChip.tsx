import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { DateField } from "@/components/DateField";
import { Stack } from "@/components/Stack";
import { type DayRange, getDayRange, getToday } from "@/lib/accounts/statementFilter";
import { useFormat } from "@/lib/i18n/useFormat";

interface DatesProps {
  /** Undefined means that there is no date filter. */
  range: DayRange | undefined;
  onChange: (range: DayRange | undefined) => void;
}

export function HistoryDatesChip({ range, onChange }: DatesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = range
    ? `${formatDate(range.from, "dayMonth")} – ${formatDate(range.to, "dayMonth")}`
    : t("transfers.history.allDates");

  function applyRange(value: DayRange | undefined) {
    onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <Chip icon="calendar-outline" label={label} onPress={() => setIsOpen(true)} />
      <BottomSheet
        title={t("transfers.history.dates")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <DatesForm range={range} onChange={applyRange} />
      </BottomSheet>
    </>
  );
}

/** Mounts each time the sheet opens, so its state starts from the applied range. */
function DatesForm({ range: appliedRange, onChange }: DatesProps) {
  const { t } = useTranslation();
  const [range, setRange] = useState(appliedRange ?? getDayRange({ period: "month" }));
  const isReversed = range.from > range.to;
  return (
    <>
      <Card>
        {(["from", "to"] as const).map((end) => (
          <DateField
            key={end}
            label={t(`accounts.statement.${end}`)}
            value={range[end]}
            maximumDate={getToday()}
            error={isReversed && end === "from" ? t("accounts.statement.rangeReversed") : undefined}
            onChange={(day) => setRange({ ...range, [end]: day })}
          />
        ))}
      </Card>
      <Stack gap="sm">
        <Button
          label={t("accounts.statement.apply")}
          disabled={isReversed}
          onPress={() => onChange(range)}
        />
        <Button
          variant="text"
          label={t("transfers.history.clearDates")}
          onPress={() => onChange(undefined)}
        />
      </Stack>
    </>
  );
}
