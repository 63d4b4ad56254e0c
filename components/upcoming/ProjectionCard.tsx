import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AmountHeadline } from "@/components/AmountHeadline";
import { Card } from "@/components/Card";
import { LineChart } from "@/components/LineChart";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import { usePreferences } from "@/lib/preferences";
import type { AccountProjection } from "@/lib/upcoming/queries";
import { space } from "@/styles/tokens";
import { Decimal } from "@/utils/money";

const CHART_HEIGHT = 112;

/** Shows the projected balance on the last day, or on the day that is selected in the chart. */
export function ProjectionCard({ projection }: { projection: AccountProjection }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const areBalancesHidden = usePreferences((state) => state.areBalancesHidden);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { balances, currency, available, firstShortfall } = projection;
  const lastPoint = balances.at(-1);
  const point = selectedIndex === null ? lastPoint : balances[selectedIndex];
  if (!point || !lastPoint) return null;

  return (
    <Card flush>
      <Stack style={styles.summary}>
        <AmountHeadline
          isBalance
          label={t("upcoming.balanceOn", { date: formatDate(point.date, "dayMonth") })}
          amount={point.balance}
          currency={currency}
          color={new Decimal(point.balance).isNegative() ? "negative" : undefined}
          caption={t("upcoming.assumption")}
        />
      </Stack>
      <LineChart
        hasZeroLine
        height={CHART_HEIGHT}
        tone={firstShortfall ? "warning" : "primary"}
        values={balances.map(({ balance }) => balance)}
        label={t("upcoming.chart")}
        onSelect={areBalancesHidden ? undefined : setSelectedIndex}
      />
      <Row spread style={styles.axis}>
        <Text variant="caption" color="textMuted" tabular>
          {t("upcoming.availableNow", { amount: formatBalance(available, currency) })}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDate(lastPoint.date, "dayMonth")}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg, paddingBottom: space.sm },
  axis: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
