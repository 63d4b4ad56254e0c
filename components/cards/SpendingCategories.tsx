import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ListRow";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { type ColorName, createStyles, useTheme } from "@/styles/theme";
import { radius } from "@/styles/tokens";
import { Decimal } from "@/utils/money";

import { CATEGORY_ICONS } from "./categories";

export type MonthlySpending = Schemas["MonthlySpendingResponse"];
type CategorySpending = Schemas["CategorySpendingResponse"];

/** By rank, largest category first. The smaller ones share the colour of the track. */
const RANK_COLORS: ColorName[] = ["primary", "brandAccent", "info", "negative", "textMuted"];

function getRankColor(rank: number): ColorName {
  return RANK_COLORS[rank] ?? "border";
}

function getShare(item: CategorySpending, spending: MonthlySpending) {
  return new Decimal(item.amount).dividedBy(spending.total);
}

/** A stacked bar. The rows below it carry the same figures as text. */
export function CategoryBar({ spending }: { spending: MonthlySpending }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, spending.categories.length === 0 && styles.emptyBar]}>
      {spending.categories.map((item, rank) => (
        <View
          key={item.category}
          style={{
            flex: getShare(item, spending).times(100).toNumber(),
            backgroundColor: colors[getRankColor(rank)],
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

/** Opens the purchases of its category and month. */
export function CategoryRow({ cardId, spending, item }: CategoryRowProps) {
  const { t } = useTranslation();
  const { formatBalance, formatPercent } = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const color = useTheme().colors[getRankColor(spending.categories.indexOf(item))];
  const filter = { cardId, month: spending.month, category: item.category };
  return (
    <ListRow
      icon={CATEGORY_ICONS[item.category]}
      title={t(`cards.categories.${item.category}`)}
      subtitle={t(
        item.transactionCount === 1 ? "cards.spending.onePurchase" : "cards.spending.purchases",
        { purchaseCount: item.transactionCount },
      )}
      value={formatBalance(item.amount, "TRY")}
      valueCaption={
        <Row gap="xs">
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Text variant="caption" color="textMuted" tabular>
            {formatPercent(getShare(item, spending).toFixed(), 0)}
          </Text>
        </Row>
      }
      onPress={() => navigation.navigate("CardTransactions", filter)}
    />
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 10, flexDirection: "row", gap: 2, borderRadius: radius.round, overflow: "hidden" },
  emptyBar: { backgroundColor: colors.fill },
  dot: { width: 8, height: 8, borderRadius: radius.round },
}));
