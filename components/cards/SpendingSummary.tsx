import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useFormat } from "@/lib/i18n/useFormat";
import { space } from "@/styles/tokens";

import { CategoryBar, CategoryRow, type MonthlySpending } from "./SpendingCategories";

const VISIBLE_CATEGORY_COUNT = 3;

/** Shows a month's largest categories. Pressing the header opens the spending screen. */
export function SpendingSummary({
  cardId,
  spending,
}: {
  cardId: string;
  spending: MonthlySpending;
}) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const navigation = useNavigation();
  const { month } = spending;
  return (
    <ListCard>
      <Touchable
        style={styles.header}
        onPress={() => navigation.navigate("CardSpending", { cardId })}
      >
        <Row spread>
          <Text variant="section">
            {t("cards.spending.monthTitle", { month: formatDate(month, "month") })}
          </Text>
          <Row gap="xs">
            <Text variant="caption" color="textMuted" tabular>
              {formatBalance(spending.total, "TRY")}
            </Text>
            <Icon name="chevron-forward" size={14} color="textMuted" />
          </Row>
        </Row>
        <CategoryBar spending={spending} />
      </Touchable>
      {spending.categories.slice(0, VISIBLE_CATEGORY_COUNT).map((item) => (
        <CategoryRow key={item.category} spending={spending} item={item} cardId={cardId} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: 14 },
});
