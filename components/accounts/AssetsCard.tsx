import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { LargeAmount } from "@/components/LargeAmount";
import { LineChart } from "@/components/LineChart";
import { OptionSheet } from "@/components/OptionSheet";
import { Overline } from "@/components/Overline";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { usePreferences } from "@/lib/preferences";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { space } from "@/styles/tokens";
import { Decimal } from "@/utils/money";

type AssetPeriod = Schemas["AssetPeriod"];

const PERIODS: AssetPeriod[] = ["month", "quarter", "year"];

interface AssetsCardProps {
  assets: Schemas["AssetsResponse"];
  period: AssetPeriod;
  onPeriodChange: (period: AssetPeriod) => void;
}

/** Shows the total and its history chart. Touching the chart shows the selected day's total. */
export function AssetsCard({ assets, period, onPeriodChange }: AssetsCardProps) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const areBalancesHidden = usePreferences((state) => state.areBalancesHidden);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCompact = useCompactLayout();
  const point = selectedIndex === null ? undefined : assets.history[selectedIndex];
  const periodName = t(`accounts.assets.periods.${period}`);
  const unpricedNames = assets.unpricedCurrencies.map((item) => t(`common.currencyNames.${item}`));

  return (
    <Card flush>
      <Stack style={styles.summary}>
        <Row spread style={[styles.titleRow, isCompact && styles.compactTitleRow]}>
          <Overline style={styles.title}>
            {point ? formatDate(point.date, "longDate") : t("accounts.assets.total")}
          </Overline>
          <Touchable
            aria-label={t("accounts.assets.changePeriod", { period: periodName })}
            onPress={() => setIsPickerOpen(true)}
            style={styles.periodButton}
          >
            <Text variant="caption" color="textMuted">
              {periodName}
            </Text>
            <Icon name="chevron-down" size={14} color="textMuted" />
          </Touchable>
        </Row>
        <LargeAmount amount={point?.total ?? assets.total} currency="TRY" isBalance={!point} />
        {!point && !new Decimal(assets.undeliveredGoldGrams).isZero() && (
          <Text variant="caption" color="textMuted">
            {t("accounts.assets.undeliveredGold", {
              grams: formatBalance(assets.undeliveredGoldGrams, "XAU"),
            })}
          </Text>
        )}
        {unpricedNames.length > 0 && (
          <Text variant="caption" color="warning">
            {t("accounts.assets.unpriced", { currencies: unpricedNames.join(", ") })}
          </Text>
        )}
      </Stack>
      <LineChart
        values={assets.history.map((item) => item.total)}
        label={t("accounts.assets.chart", { period: periodName })}
        onSelect={areBalancesHidden ? undefined : setSelectedIndex}
      />
      <OptionSheet
        title={t("accounts.statement.period")}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        options={PERIODS.map((value) => ({ value, title: t(`accounts.assets.periods.${value}`) }))}
        value={period}
        onChange={onPeriodChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.lg, paddingTop: space.xs },
  // The negative margin offsets the height that the period button's touch target adds to the row.
  titleRow: { marginBottom: -space.md, rowGap: 0, zIndex: 1 },
  compactTitleRow: { marginBottom: 0 },
  title: { paddingVertical: space.md },
  periodButton: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
