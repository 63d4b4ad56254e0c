import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { ActivityRow } from "@/components/search/ActivityRow";
import { SearchButton } from "@/components/search/SearchButton";
import { useFormat } from "@/lib/i18n/useFormat";
import { useTransactions } from "@/lib/search/useTransactions";

export function RecentActivityScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <ListScreen
      query={useTransactions({})}
      header={<SearchButton />}
      getKey={(line) => line.id}
      getGroupTitle={(line) => formatDate(line.date, "monthYear")}
      renderItem={(line) => <ActivityRow line={line} />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t("search.activity.emptyTitle")}
          message={t("search.activity.emptyMessage")}
        />
      }
    />
  );
}
