import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { DateField } from "@/components/DateField";
import { Stack } from "@/components/Stack";
import { FieldFrame } from "@/components/TextField";
import { getDayRange, getToday, PERIODS } from "@/lib/accounts/statementFilter";
import { ACTIVITY_CATEGORIES, type ActivityFilter } from "@/lib/company/activity";
import { useCompanyUsers } from "@/lib/company/users";

interface ActivityFilterSheetProps {
  isOpen: boolean;
  filter: ActivityFilter;
  onApply: (filter: ActivityFilter) => void;
  onClose: () => void;
}

export function ActivityFilterSheet({ isOpen, onClose, ...props }: ActivityFilterSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t("company.activity.filter")} isOpen={isOpen} onClose={onClose}>
      <FilterForm {...props} />
    </BottomSheet>
  );
}

/** Mounted with the open sheet, so its state starts from the applied filter. */
function FilterForm({ onApply, ...props }: Pick<ActivityFilterSheetProps, "filter" | "onApply">) {
  const { t } = useTranslation();
  const users = useCompanyUsers().data ?? [];
  const [filter, setFilter] = useState(props.filter);
  const changeFilter = (values: ActivityFilter) => setFilter({ ...filter, ...values });
  const range = typeof filter.period === "object" ? filter.period : undefined;

  return (
    <>
      <Card>
        <ChoiceField
          label={t("accounts.statement.period")}
          value={range ? "custom" : (filter.period as (typeof PERIODS)[number] | undefined)}
          choices={[...PERIODS, "custom" as const].map((value) => ({
            value,
            label: t(`accounts.statement.periods.${value}`),
          }))}
          onChange={(period) =>
            changeFilter({
              period: period === "custom" ? getDayRange({ period: "month" }) : period,
            })
          }
        />
        {range && (
          <>
            <DateField
              label={t("accounts.statement.from")}
              value={range.from}
              maximumDate={range.to}
              onChange={(from) => changeFilter({ period: { ...range, from } })}
            />
            <DateField
              label={t("accounts.statement.to")}
              value={range.to}
              minimumDate={range.from}
              maximumDate={getToday()}
              onChange={(to) => changeFilter({ period: { ...range, to } })}
            />
          </>
        )}
        <ChoiceField
          label={t("company.activity.category")}
          value={filter.category}
          choices={ACTIVITY_CATEGORIES.map((value) => ({
            value,
            label: t(`company.activity.categories.${value}`),
          }))}
          onChange={(category) => changeFilter({ category })}
        />
        <ChoiceField
          label={t("company.detail.title")}
          value={filter.userId}
          choices={users.map((user) => ({ value: user.id, label: user.name }))}
          onChange={(userId) => changeFilter({ userId })}
        />
      </Card>
      <Stack gap="sm">
        <Button label={t("accounts.statement.apply")} onPress={() => onApply(filter)} />
        <Button variant="text" label={t("accounts.statement.reset")} onPress={() => onApply({})} />
      </Stack>
    </>
  );
}

interface ChoiceFieldProps<Value> {
  label: string;
  choices: { value: Value; label: string }[];
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function ChoiceField<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceFieldProps<Value>) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label}>
      <ChipGroup>
        {[{ value: undefined, label: t("company.activity.all") }, ...choices].map((choice) => (
          <Chip
            key={choice.value ?? ""}
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
