import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { DateField } from "@/components/DateField";
import { Stack } from "@/components/Stack";
import { FieldFrame } from "@/components/TextField";
import {
  DEFAULT_FILTER,
  findRangeError,
  getDayRange,
  getToday,
  PERIODS,
  type StatementFilter,
} from "@/lib/accounts/statementFilter";

import { StatementKindField } from "./StatementKindField";

interface StatementFilterSheetProps {
  isOpen: boolean;
  filter: StatementFilter;
  onChange: (filter: StatementFilter) => void;
  onClose: () => void;
}

export function StatementFilterSheet({
  isOpen,
  filter,
  onChange,
  onClose,
}: StatementFilterSheetProps) {
  const { t } = useTranslation();

  function applyFilter({ period, kind }: StatementFilter) {
    onChange({ ...filter, period, kind });
    onClose();
  }

  return (
    <BottomSheet title={t("accounts.statement.filter")} isOpen={isOpen} onClose={onClose}>
      <FilterForm initialFilter={filter} onApply={applyFilter} />
    </BottomSheet>
  );
}

interface FilterFormProps {
  initialFilter: StatementFilter;
  onApply: (filter: StatementFilter) => void;
}

/** Mounts each time the sheet opens, so its state is reset to `initialFilter`. */
function FilterForm({ initialFilter, onApply }: FilterFormProps) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const range = getDayRange(filter);
  const rangeError = findRangeError(range);
  const isCustom = typeof filter.period !== "string";
  const setPeriod = (period: StatementFilter["period"]) => setFilter({ ...filter, period });

  return (
    <>
      <Card>
        <FieldFrame label={t("accounts.statement.period")}>
          <ChipGroup>
            {PERIODS.map((period) => (
              <Chip
                key={period}
                label={t(`accounts.statement.periods.${period}`)}
                isSelected={filter.period === period}
                onPress={() => setPeriod(period)}
              />
            ))}
            <Chip
              icon="calendar-outline"
              label={t("accounts.statement.periods.custom")}
              isSelected={isCustom}
              onPress={() => setPeriod(range)}
            />
          </ChipGroup>
        </FieldFrame>
        {isCustom && (
          <>
            <DateField
              label={t("accounts.statement.from")}
              value={range.from}
              maximumDate={getToday()}
              error={rangeError ? t(`accounts.statement.${rangeError}`) : undefined}
              onChange={(from) => setPeriod({ ...range, from })}
            />
            <DateField
              label={t("accounts.statement.to")}
              value={range.to}
              maximumDate={getToday()}
              onChange={(to) => setPeriod({ ...range, to })}
            />
          </>
        )}
        <StatementKindField
          value={filter.kind}
          onChange={(kind) => setFilter({ ...filter, kind })}
        />
      </Card>
      <Stack gap="sm">
        <Button
          label={t("accounts.statement.apply")}
          disabled={rangeError !== null}
          onPress={() => onApply(filter)}
        />
        <Button
          variant="text"
          label={t("accounts.statement.reset")}
          onPress={() => onApply(DEFAULT_FILTER)}
        />
      </Stack>
    </>
  );
}
