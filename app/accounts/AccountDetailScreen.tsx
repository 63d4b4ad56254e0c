import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { AccountActions } from "@/components/accounts/AccountActions";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { BalanceCard } from "@/components/accounts/BalanceCard";
import { StatementFilterSheet } from "@/components/accounts/StatementFilterSheet";
import { StatementRow } from "@/components/accounts/StatementRow";
import { StatementToolbar } from "@/components/accounts/StatementToolbar";
import { useAccountHeader } from "@/components/accounts/useAccountHeader";
import {
  buildStatementQuery,
  DEFAULT_FILTER,
  type StatementLine,
} from "@/lib/accounts/statementFilter";
import { buildInitialLineDetail } from "@/lib/accounts/statementLine";
import { useAccount } from "@/lib/accounts/useAccount";
import { useApiPages } from "@/lib/api/useApiPages";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";

export function AccountDetailScreen({ navigation, route }: ScreenProps<"AccountDetail">) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { accountId } = route.params;
  const primeQuery = usePrimeQuery();
  const accountQuery = useAccount(accountId);
  const account = accountQuery.data;
  useAccountHeader(account);

  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const query = buildStatementQuery(filter);
  const lines = useApiPages("/accounts/{id}/statements", { path: { id: accountId }, query });
  const getDayTitle = useCallback((line: StatementLine) => formatDay(line.date), [formatDay]);

  if (!account) {
    return (
      <Screen queries={[accountQuery]}>
        <QueryView query={accountQuery} skeleton={<AmountCardSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  function openLine(line: StatementLine) {
    const path = { id: accountId, lineId: line.id };
    primeQuery("/accounts/{id}/statements/{lineId}", { path }, buildInitialLineDetail(line));
    navigation.navigate("StatementLine", { accountId, lineId: line.id });
  }

  const openFilter = () => setIsFilterOpen(true);
  const isFiltered = Boolean(query.kind ?? query.searchText);
  return (
    <>
      <ListScreen
        initialRowCount={2}
        query={lines}
        otherQueries={[accountQuery]}
        getKey={(line) => line.id}
        getGroupTitle={getDayTitle}
        renderItem={(line) => (
          <StatementRow line={line} currency={account.currency} onPress={() => openLine(line)} />
        )}
        header={
          <>
            {account.status === "closed" && <Banner message={t("accounts.detail.closedNotice")} />}
            <BalanceCard account={account} />
            <AccountActions account={account} filter={filter} />
            <StatementToolbar
              filter={filter}
              onChange={setFilter}
              onOpenFilter={openFilter}
              onSearchAllTime={(searchText) => navigation.push("Search", { searchText, accountId })}
            />
          </>
        }
        empty={
          <EmptyState
            icon={isFiltered ? "search-outline" : "receipt-outline"}
            title={t(isFiltered ? "common.noResults" : "accounts.statement.emptyTitle")}
            message={t(`accounts.statement.${isFiltered ? "noMatchMessage" : "emptyMessage"}`)}
            action={{ label: t("accounts.statement.changePeriod"), onPress: openFilter }}
          />
        }
      />
      <StatementFilterSheet
        isOpen={isFilterOpen}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsFilterOpen(false)}
      />
    </>
  );
}
