import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { SearchField } from "@/components/SearchField";
import { HistoryDatesChip } from "@/components/transfers/HistoryDatesChip";
import { TransferRow } from "@/components/transfers/TransferRow";
import type { DayRange } from "@/lib/accounts/statementFilter";
import type { Schemas } from "@/lib/api/types";
import { useApiPages } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";

type StatusGroup = Schemas["TransferStatusGroup"];

const GROUPS: StatusGroup[] = ["waiting", "sent", "unsuccessful"];
const SEARCH_DEBOUNCE_MILLISECONDS = 300;

export function TransferHistoryScreen({ navigation }: ScreenProps<"TransferHistory">) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const isOffline = useIsOffline();
  const canPay = useCapability("pay");
  const [group, setGroup] = useState<StatusGroup>();
  const [range, setRange] = useState<DayRange>();
  const [typedText, setTypedText] = useState("");
  const [searchText] = useDebounce(typedText.trim() || undefined, SEARCH_DEBOUNCE_MILLISECONDS);
  const query = useApiPages("/transfers", { query: { group, searchText, ...range } });

  function clearFilters() {
    setGroup(undefined);
    setRange(undefined);
    setTypedText("");
  }

  const sendAction = {
    label: t("transfers.form.title"),
    disabled: isOffline,
    onPress: () => navigation.navigate("TransferForm"),
  };
  const isSearching = searchText !== undefined || range !== undefined;
  const empty =
    group || isSearching ? (
      <EmptyState
        icon="funnel-outline"
        title={t(
          group && !isSearching
            ? `transfers.history.emptyGroups.${group}`
            : "transfers.history.noMatch",
        )}
        action={{ label: t("transfers.history.showAll"), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="paper-plane-outline"
        title={t("transfers.history.emptyTitle")}
        message={t("transfers.history.emptyMessage")}
        action={canPay ? sendAction : undefined}
      />
    );

  return (
    <ListScreen
      query={query}
      getKey={(transfer) => transfer.id}
      getGroupTitle={(transfer) => formatDay(transfer.createdAt)}
      renderItem={(transfer) => <TransferRow transfer={transfer} />}
      header={
        <>
          <SearchField
            label={t("transfers.history.search")}
            value={typedText}
            onChangeText={setTypedText}
          />
          <ChipScroller>
            <HistoryDatesChip range={range} onChange={setRange} />
            <Chip
              label={t("transfers.history.all")}
              isSelected={!group}
              onPress={() => setGroup(undefined)}
            />
            {GROUPS.map((value) => (
              <Chip
                key={value}
                label={t(`transfers.history.groups.${value}`)}
                isSelected={value === group}
                onPress={() => setGroup(value === group ? undefined : value)}
              />
            ))}
          </ChipScroller>
        </>
      }
      empty={empty}
    />
  );
}
