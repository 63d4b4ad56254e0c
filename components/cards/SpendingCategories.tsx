import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { CATEGORY_TILES } from "@/lib/tiles";
import { createStyles, useTheme } from "@/styles/theme";
import { radius } from "@/styles/tokens";
import { Decimal } from "@/utils/money";

export type MonthlySpending = Schemas["MonthlySpendingResponse"];
type CategorySpending = Schemas["CategorySpendingResponse"];

function getShare(item: CategorySpending, spending: MonthlySpending) {
  return new Decimal(item.amount).dividedBy(spending.total);
}

/** Draws a stacked bar. It is hidden from screen readers, since the rows have the same figures. */
export function CategoryBar({ spending }: { spending: MonthlySpending }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, spending.categories.length === 0 && styles.emptyBar]}>
      {spending.categories.map((item) => (
        <View
          key={item.category}
          style={{
            flex: getShare(item, spending).times(100).toNumber(),
            backgroundColor: colors[CATEGORY_TILES[item.category].tone],
          }}
        />
      ))}
    </View>
  );
}

interface CategoryRowProps {
  cardId: string;
  spending: MonthlySpending;
  item: CategorySpending;
}

/** Shows a category's total. Pressing it lists that category's purchases in the month. */
export function CategoryRow({ cardId, spending, item }: CategoryRowProps) {
  const { t } = useTranslation();
  const { formatBalance, formatPercent } = useFormat();
  const navigation = useNavigation();
  const filter = { cardId, month: spending.month, category: item.category };
  return (
    <ListRow
      leading={<IconTile {...CATEGORY_TILES[item.category]} />}
      title={t(`cards.categories.${item.category}`)}
      subtitle={t(
        item.transactionCount === 1 ? "cards.spending.onePurchase" : "cards.spending.purchases",
        { purchaseCount: item.transactionCount },
      )}
      value={formatBalance(item.amount, "TRY")}
      valueCaption={formatPercent(getShare(item, spending).toFixed(), 0)}
      onPress={() => navigation.navigate("CardTransactions", filter)}
    />
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 10, flexDirection: "row", gap: 2, borderRadius: radius.round, overflow: "hidden" },
  emptyBar: { backgroundColor: colors.fill },
}));
