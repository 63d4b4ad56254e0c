import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { useItemSheet } from "@/components/useItemSheet";

import { CardTransactionRow } from "./CardTransactionRow";
import { CardTransactionSheet } from "./CardTransactionSheet";
import { NoTransactions } from "./NoTransactions";
import type { CardTransaction } from "./transactionAppearance";

export function RecentTransactions({
  cardId,
  items,
}: {
  cardId: string;
  items: CardTransaction[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useItemSheet<CardTransaction>();
  if (items.length === 0) return <NoTransactions />;
  return (
    <>
      <ListCard
        title={t("cards.transactions.recent")}
        onSeeAll={() => navigation.navigate("CardTransactions", { cardId })}
      >
        {items.map((item) => (
          <CardTransactionRow
            key={item.id}
            item={item}
            dateStyle="dayMonth"
            onPress={() => sheet.openItem(item)}
          />
        ))}
      </ListCard>
      {sheet.item && (
        <CardTransactionSheet key={sheet.key} cardId={cardId} item={sheet.item} {...sheet.props} />
      )}
    </>
  );
}
