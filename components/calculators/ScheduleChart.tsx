import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { Card } from "@/components/Card";
import { Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { Text } from "@/components/Text";
import type { FinancingEstimate } from "@/lib/calculators/useEstimates";
import { useFormat } from "@/lib/i18n/useFormat";
import { useTheme } from "@/styles/theme";
import { radius } from "@/styles/tokens";
import { sumAmounts } from "@/utils/money";

const HEIGHT = 120;
/** The bar's width divided by `slotWidth`. The remainder is the gap between bars. */
const BAR_WIDTH_RATIO = 0.72;
/** The segments are listed from the bottom of a bar to its top. */
const SERIES = [
  { name: "principal", color: "primary" },
  { name: "profit", color: "brandAccent" },
  { name: "tax", color: "textMuted" },
] as const;

type Parts = Record<(typeof SERIES)[number]["name"], string>;

function findBarIndex(x: number, slotWidth: number, barCount: number): number {
  "worklet";
  return Math.min(barCount - 1, Math.max(0, Math.floor(x / slotWidth)));
}

/** Draws one stacked bar per installment. The legend shows the selected bar, or else the totals. */
export function ScheduleChart({ estimate }: { estimate: FinancingEstimate }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const bars = estimate.schedule.map((row) => ({ ...row, tax: sumAmounts([row.kkdf, row.bsmv]) }));
  const slotWidth = width / bars.length;
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];
  const totals = {
    principal: estimate.amount,
    profit: estimate.totalProfit,
    tax: estimate.totalTax,
  };

  const barCount = bars.length;
  const cursorIndex = useSharedValue<number | null>(null);

  function moveCursor(index: number | null) {
    "worklet";
    if (index === cursorIndex.get()) return;
    cursorIndex.set(index);
    scheduleOnRN(setSelectedIndex, index);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(({ x }) => moveCursor(findBarIndex(x, slotWidth, barCount)))
    .onUpdate(({ x }) => moveCursor(findBarIndex(x, slotWidth, barCount)))
    .onFinalize(() => moveCursor(null));
  const cursorStyle = useAnimatedStyle(() => ({
    opacity: cursorIndex.get() === null ? 0 : 1,
    transform: [{ translateX: (cursorIndex.get() ?? 0) * slotWidth }],
  }));

  return (
    <Card>
      <Stack>
        <Text variant="section" role="heading">
          {t("calculators.financing.chartTitle")}
        </Text>
        <Text variant="caption" color="textMuted">
          {selectedBar
            ? t("loans.installmentNumber", { number: selectedBar.number })
            : t("calculators.financing.wholeTerm")}
        </Text>
      </Stack>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t("calculators.financing.chartLabel")}
          style={styles.chart}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Svg width={width} height={HEIGHT}>
            {SERIES.map(({ name, color }, index) => (
              <Path key={name} d={buildSeriesPath(bars, index, slotWidth)} fill={colors[color]} />
            ))}
          </Svg>
          <Animated.View
            style={[styles.cursor, { width: slotWidth, borderColor: colors.text }, cursorStyle]}
          />
        </View>
      </GestureDetector>
      <Stack gap="sm">
        {SERIES.map(({ name, color }) => (
          <SummaryLine
            key={name}
            label={t(`loans.terms.${name}`)}
            value={formatMoney((selectedBar ?? totals)[name], "TRY")}
            leading={<View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
          />
        ))}
      </Stack>
    </Card>
  );
}

/** Builds one SVG path with a series' segment of every bar. Floats are used for drawing only. */
function buildSeriesPath(bars: Parts[], seriesIndex: number, slotWidth: number): string {
  const sumSeries = (bar: Parts, seriesCount: number) =>
    SERIES.slice(0, seriesCount).reduce((sum, { name }) => sum + Number(bar[name]), 0);
  const scale = HEIGHT / Math.max(...bars.map((bar) => sumSeries(bar, SERIES.length)));
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  return bars
    .map((bar, index) => {
      const left = index * slotWidth + (slotWidth - barWidth) / 2;
      const bottom = HEIGHT - sumSeries(bar, seriesIndex) * scale;
      const top = HEIGHT - sumSeries(bar, seriesIndex + 1) * scale;
      const [x1, x2, y1, y2] = [left, left + barWidth, bottom, top].map((value) =>
        value.toFixed(2),
      );
      return `M${x1} ${y1}V${y2}H${x2}V${y1}Z`;
    })
    .join("");
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  cursor: { position: "absolute", height: HEIGHT, borderWidth: 2, pointerEvents: "none" },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
});
