import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AmountHeadline } from "@/components/AmountHeadline";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { CATEGORY_TILES } from "@/lib/tiles";
import { sumAmounts } from "@/utils/money";

type Installment = Schemas["CardInstallmentResponse"];

const getDueMonth = (installment: Installment) => installment.dueDate.slice(0, "YYYY-MM".length);

function sumInstallments(installments: Installment[]): string {
  return sumAmounts(installments.map((installment) => installment.amount));
}

export function CardInstallmentsScreen({ navigation, route }: ScreenProps<"CardInstallments">) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const query = useApiQuery("/cards/{id}/installments", { path: { id: route.params.cardId } });
  const installments = query.data?.items ?? [];

  function getMonthTitle(installment: Installment) {
    const total = sumInstallments(
      installments.filter((item) => getDueMonth(item) === getDueMonth(installment)),
    );
    return `${formatDate(installment.dueDate, "monthYear")} · ${formatBalance(total, "TRY")}`;
  }

  return (
    <ListScreen
      query={{ ...query, data: query.data?.items }}
      getKey={(installment) => installment.id}
      getGroupTitle={getMonthTitle}
      header={
        installments.length > 0 && (
          <Card>
            <AmountHeadline
              label={t("cards.installments.remaining")}
              amount={sumInstallments(installments)}
              currency="TRY"
              isBalance
            />
          </Card>
        )
      }
      renderItem={(installment) => (
        <ListRow
          leading={<IconTile {...CATEGORY_TILES[installment.category]} />}
          title={installment.merchantName}
          subtitle={t("cards.installments.position", {
            index: installment.index,
            installmentCount: installment.of,
          })}
          value={formatBalance(installment.amount, "TRY")}
          valueCaption={formatDate(installment.dueDate, "dayMonth")}
        />
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t("cards.installments.emptyTitle")}
          message={t("cards.installments.emptyMessage")}
          action={{
            label: t("cards.transactions.title"),
            onPress: () => navigation.navigate("CardTransactions", route.params),
          }}
        />
      }
    />
  );
}
