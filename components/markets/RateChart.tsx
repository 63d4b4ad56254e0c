import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { LineChart } from "@/components/LineChart";
import { Overline } from "@/components/Overline";
import { QueryView } from "@/components/QueryView";
import { Skeleton } from "@/components/Skeleton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Query } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import {
  calculateRangeChange,
  getPriceFormat,
  type Rate,
  type RatePoint,
  type RateRange,
} from "@/lib/markets/useRates";
import { space } from "@/styles/tokens";

import { BankPrices } from "./BankPrices";
import { RateChange } from "./RateChange";

const CHART_HEIGHT = 180;

interface RateChartProps {
  rate: Rate;
  range: RateRange;
  history: Query<RatePoint[]>;
  /** Called with the selected mid price when a drag on the chart ends. */
  onPickPrice: (price: string) => void;
}

/** Shows the selected point's prices during a drag, and otherwise the current rate. */
export function RateChart({ rate, range, history, onPickPrice }: RateChartProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const points = history.data ?? [];
  const selected = selectedIndex === null ? undefined : points[selectedIndex];
  const displayed = selected ?? rate;
  const name = t(`common.currencyNames.${rate.currency}`);
  const rangeChange = calculateRangeChange(displayed.mid, points);

  function selectPoint(index: number | null) {
    if (index === null && selected) onPickPrice(selected.mid);
    setSelectedIndex(index);
  }

  return (
    <Card flush>
      <Stack gap="xs" style={styles.headline}>
        <Overline>{t("markets.detail.mid", { pair: rate.pair })}</Overline>
        <Text variant="title" tabular>
          {formatMoney(displayed.mid, "TRY", getPriceFormat(rate.currency))}
        </Text>
        <Row style={styles.caption}>
          <RateChange isBadge change={rangeChange} />
          <Text variant="caption" color="textMuted">
            {selected
              ? formatDate(selected.at, range === "year" ? "date" : "dateTime")
              : t(`markets.periods.${range}`)}
          </Text>
        </Row>
      </Stack>
      {points.length > 1 ? (
        <LineChart
          height={CHART_HEIGHT}
          values={points.map((point) => point.mid)}
          label={t("markets.detail.chart", { name, range: t(`markets.ranges.${range}`) })}
          onSelect={selectPoint}
        />
      ) : (
        <Stack style={styles.placeholder}>
          <QueryView isInline query={history} skeleton={<Skeleton height={CHART_HEIGHT} />}>
            {() => (
              <Text variant="secondary" color="textMuted" align="center">
                {t("markets.detail.noHistory")}
              </Text>
            )}
          </QueryView>
        </Stack>
      )}
      <BankPrices currency={rate.currency} prices={displayed} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { padding: space.lg },
  caption: { minHeight: space.xl, flexWrap: "wrap" },
  placeholder: { minHeight: CHART_HEIGHT, justifyContent: "center", paddingHorizontal: space.lg },
});
