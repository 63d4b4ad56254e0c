import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { LargeAmount } from "@/components/LargeAmount";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { playSelectionHaptic } from "@/lib/haptics";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";
import { Decimal } from "@/utils/money";

import type { MonthlySpending } from "./SpendingCategories";

const VISIBLE_MONTH_COUNT = 6;
const COMPACT_MONTH_COUNT = 3;
const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;

interface MonthChartProps {
  /** Newest first. */
  months: MonthlySpending[];
  selected: MonthlySpending;
  onSelect: (month: string) => void;
}

/** Shows the selected month's total and a bar per month. The arrows and bars select a month. */
export function MonthChart({ months, selected, onSelect }: MonthChartProps) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const monthCount = isCompact ? COMPACT_MONTH_COUNT : VISIBLE_MONTH_COUNT;
  const selectedIndex = months.indexOf(selected);
  const [previous, next] = [months[selectedIndex + 1], months[selectedIndex - 1]];
  const firstIndex = selectedIndex - (selectedIndex % monthCount);
  const visibleMonths = months.slice(firstIndex, firstIndex + monthCount).reverse();
  const maxTotal = Decimal.max(1, ...months.map((item) => item.total));

  function selectMonth(item: MonthlySpending | undefined) {
    if (!item) return;
    playSelectionHaptic();
    onSelect(item.month);
  }

  const heading = (
    <Text variant="section" role="heading" align="center">
      {formatDate(selected.month, "monthYear")}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <Stack>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t("cards.spending.previousMonth")}
            disabled={!previous}
            onPress={() => selectMonth(previous)}
          />
          <Stack fill>{!isCompact && heading}</Stack>
          <IconButton
            icon="chevron-forward"
            label={t("cards.spending.nextMonth")}
            disabled={!next}
            onPress={() => selectMonth(next)}
          />
        </Row>
        {isCompact && heading}
        <LargeAmount amount={selected.total} currency="TRY" align="center" isBalance />
      </Stack>
      <View role="tablist" style={styles.bars}>
        {visibleMonths.map((item) => {
          const isSelected = item === selected;
          const name = formatDate(item.month, "month");
          const ratio = new Decimal(item.total).dividedBy(maxTotal).toNumber();
          const height = Math.max(MIN_BAR_HEIGHT, ratio * MAX_BAR_HEIGHT);
          return (
            <Touchable
              key={item.month}
              role="tab"
              aria-selected={isSelected}
              aria-label={`${name}, ${formatBalance(item.total, "TRY")}`}
              onPress={() => selectMonth(item)}
              style={styles.column}
            >
              <View style={styles.barTrack}>
                <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
              </View>
              <Text
                variant={isSelected ? "captionStrong" : "caption"}
                color={isSelected ? "text" : "textMuted"}
                maxFontSizeMultiplier={1.4}
              >
                {name.slice(0, 3)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingHorizontal: space.xs, paddingTop: space.xs },
  bars: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center", gap: space.sm },
  barTrack: { height: MAX_BAR_HEIGHT, justifyContent: "flex-end" },
  bar: { width: 32, borderRadius: radius.control, backgroundColor: colors.primary, opacity: 0.25 },
  selectedBar: { opacity: 1 },
}));
