import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

const TRENDS = {
  up: { arrow: "▲ ", tone: "positive" },
  down: { arrow: "▼ ", tone: "negative" },
  flat: { arrow: "", tone: "textMuted" },
} as const;
/** A ratio with four decimals is a percentage with two. */
const RATIO_DECIMAL_PLACES = 4;

/** Returns the tone, text and accessibility label for the ratio `change`. */
export function useChangeAppearance(change: string | null) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (change === null) return undefined;
  const ratio = new Decimal(change).toDecimalPlaces(RATIO_DECIMAL_PLACES);
  const trend = ratio.isZero() ? "flat" : ratio.isPositive() ? "up" : "down";
  // Unlike `formatPercent`, this keeps trailing zeros, so that a column of changes lines up.
  const percent = t("markets.percent", { value: formatNumber(ratio.abs().times(100).toFixed()) });
  const { arrow, tone } = TRENDS[trend];
  return { tone, text: arrow + percent, label: t(`markets.trends.${trend}`, { percent }) };
}

export function RateChange({ change, isBadge }: { change: string | null; isBadge?: boolean }) {
  const appearance = useChangeAppearance(change);
  if (!appearance) return null;
  const { tone, text, label } = appearance;
  return (
    <View accessible aria-label={label}>
      {isBadge ? (
        <Badge tone={tone} label={text} />
      ) : (
        <Text variant="caption" color={tone}>
          {text}
        </Text>
      )}
    </View>
  );
}
