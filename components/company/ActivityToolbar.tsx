import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Chip, ChipGroup } from "@/components/Chip";
import { type ActivityFilter, useActivityExport } from "@/lib/company/activity";
import { useCompanyUsers } from "@/lib/company/users";
import { useFormat } from "@/lib/i18n/useFormat";

import { ActivityFilterSheet } from "./ActivityFilterSheet";

interface ActivityToolbarProps {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
  canExport: boolean;
}

export function ActivityToolbar({ filter, onChange, canExport }: ActivityToolbarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exporting = useActivityExport(filter);
  const { period, category, userId } = filter;
  const appliedLabels = {
    period:
      typeof period === "object"
        ? `${formatDate(period.from, "dayMonth")} – ${formatDate(period.to, "dayMonth")}`
        : period && t(`accounts.statement.periods.${period}`),
    category: category && t(`company.activity.categories.${category}`),
    userId: useCompanyUsers().data?.find((user) => user.id === userId)?.name,
  };

  return (
    <>
      <ChipGroup>
        <Chip
          icon="options-outline"
          label={t("company.activity.filter")}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          icon="share-outline"
          label={t(exporting.isRunning ? "company.activity.exporting" : "company.activity.export")}
          disabled={!canExport || exporting.isRunning}
          onPress={() => void exporting.run()}
        />
        {Object.entries(appliedLabels).map(
          ([name, label]) =>
            label && (
              <Chip
                key={name}
                isSelected
                icon="close"
                label={label}
                onPress={() => onChange({ ...filter, [name]: undefined })}
              />
            ),
        )}
      </ChipGroup>
      <ErrorBanner error={exporting.error} onRetry={exporting.run} />
      <ActivityFilterSheet
        isOpen={isSheetOpen}
        filter={filter}
        onApply={(nextFilter) => {
          onChange(nextFilter);
          setIsSheetOpen(false);
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
