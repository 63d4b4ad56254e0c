import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { StatementStatusBadge } from "@/components/cards/StatementStatusBadge";
import { useApiPages } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";

export function CardStatementsScreen({ navigation, route }: ScreenProps<"CardStatements">) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const query = useApiPages("/cards/{id}/statements", { path: { id: route.params.cardId } });
  return (
    <ListScreen
      query={query}
      getKey={(statement) => statement.id}
      getGroupTitle={(statement) => statement.cutOffDate.slice(0, "YYYY".length)}
      renderItem={(statement) => (
        <ListRow
          icon="document-text-outline"
          title={formatDate(statement.cutOffDate, "monthYear")}
          subtitle={t("cards.statements.dueOn", {
            date: formatDate(statement.dueDate, "dayMonth"),
          })}
          value={formatBalance(statement.totalDue, "TRY")}
          valueCaption={<StatementStatusBadge status={statement.status} />}
          onPress={() => navigation.navigate("CardStatement", { statementId: statement.id })}
        />
      )}
      empty={
        <EmptyState
          icon="document-text-outline"
          title={t("cards.statements.emptyTitle")}
          message={t("cards.statements.emptyMessage")}
          action={{
            label: t("cards.transactions.title"),
            onPress: () => navigation.navigate("CardTransactions", route.params),
          }}
        />
      }
    />
  );
}
