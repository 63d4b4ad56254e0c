import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { Banner } from "@/components/Banner";
import { Chip, ChipGroup } from "@/components/Chip";
import { SearchField } from "@/components/SearchField";
import { Row } from "@/components/Stack";
import type { StatementFilter } from "@/lib/accounts/statementFilter";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCompactLayout } from "@/lib/useCompactLayout";

const SEARCH_DEBOUNCE_MILLISECONDS = 300;

interface StatementToolbarProps {
  filter: StatementFilter;
  onChange: (filter: StatementFilter) => void;
  onOpenFilter: () => void;
  onSearchAllTime: (searchText: string) => void;
}

export function StatementToolbar({
  filter,
  onChange,
  onOpenFilter,
  onSearchAllTime,
}: StatementToolbarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isCompact = useCompactLayout();
  const { period, kind } = filter;
  // `searchText` is local and debounced, so that a keystroke does not re-render the list.
  const [searchText, setSearchText] = useState(filter.searchText ?? "");
  const applySearch = useDebouncedCallback(
    () => onChange({ ...filter, searchText }),
    SEARCH_DEBOUNCE_MILLISECONDS,
  );
  const periodName =
    typeof period === "string"
      ? t(`accounts.statement.periods.${period}`)
      : `${formatDate(period.from, "dayMonth")} – ${formatDate(period.to, "dayMonth")}`;

  return (
    <>
      <Row style={styles.row}>
        <View style={[styles.search, isCompact && styles.fullWidth]}>
          <SearchField
            label={t("accounts.statement.search")}
            value={searchText}
            onChangeText={(text) => {
              setSearchText(text);
              applySearch();
            }}
          />
        </View>
        <Chip icon="options-outline" label={periodName} onPress={onOpenFilter} />
      </Row>
      {filter.searchText?.trim() ? (
        <Banner
          icon="time-outline"
          message={t("search.periodNotice", { period: periodName })}
          action={{ label: t("search.searchAllTime"), onPress: () => onSearchAllTime(searchText) }}
        />
      ) : null}
      {kind && (
        <ChipGroup>
          <Chip
            isSelected
            icon="close"
            label={t(`accounts.kinds.${kind}`)}
            onPress={() => onChange({ ...filter, kind: undefined })}
          />
        </ChipGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", alignItems: "stretch" },
  search: { flexGrow: 1, maxWidth: "100%", flexBasis: 170 },
  fullWidth: { flexBasis: "100%" },
});
