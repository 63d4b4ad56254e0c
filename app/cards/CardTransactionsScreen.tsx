import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ListScreen } from "@/components/ListScreen";
import { Text } from "@/components/Text";
import { CardTransactionRow } from "@/components/cards/CardTransactionRow";
import { CardTransactionSheet } from "@/components/cards/CardTransactionSheet";
import { NoTransactions } from "@/components/cards/NoTransactions";
import type { CardTransaction } from "@/components/cards/transactionAppearance";
import { useItemSheet } from "@/components/useItemSheet";
import { useApiPages } from "@/lib/api/useApiPages";
import { getCardName } from "@/lib/cards/names";
import { useCards } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";

export function CardTransactionsScreen({ route }: ScreenProps<"CardTransactions">) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const { cardId, month, category } = route.params;
  const card = useCards().data?.find((item) => item.id === cardId);
  const query = useApiPages("/cards/{id}/transactions", {
    path: { id: cardId },
    query: { month, category },
  });
  const sheet = useItemSheet<CardTransaction>();
  const filterLabels = [
    card && getCardName(card, t),
    category && t(`cards.categories.${category}`),
    month && formatDate(month, "monthYear"),
  ];

  return (
    <>
      <ListScreen
        query={query}
        getKey={(item) => item.id}
        getGroupTitle={(item) => formatDay(item.createdAt)}
        header={
          <Text variant="secondary" color="textMuted">
            {filterLabels.filter(Boolean).join(" · ")}
          </Text>
        }
        renderItem={(item) => (
          <CardTransactionRow item={item} dateStyle="time" onPress={() => sheet.openItem(item)} />
        )}
        empty={<NoTransactions />}
      />
      {sheet.item && (
        <CardTransactionSheet key={sheet.key} cardId={cardId} item={sheet.item} {...sheet.props} />
      )}
    </>
  );
}
