import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { LineChart } from "@/components/LineChart";
import { ListRow } from "@/components/ListRow";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import {
  PRICE_FORMAT,
  type QuotedCurrency,
  type Rate,
  useRateHistory,
} from "@/lib/markets/useRates";
import { space } from "@/styles/tokens";

import { RateChange } from "./RateChange";

interface RateCardProps {
  currency: QuotedCurrency;
  rate: Rate | undefined;
  /** A quote's prices, which replace the indicative ones. */
  prices?: Pick<Rate, "buy" | "sell">;
  actionIcon: IconName;
  actionLabel: string;
  onPress: () => void;
}

/** One asset with its last 24 hours and the bank's two prices. */
export function RateCard({ currency, rate, prices = rate, ...action }: RateCardProps) {
  const { t } = useTranslation();
  const points = useRateHistory(currency, "day").data ?? [];
  const name = t(`common.currencyNames.${currency}`);
  return (
    <Card flush>
      <ListRow
        aria-label={`${action.actionLabel}: ${name}`}
        title={name}
        subtitle={`${currency}/TRY`}
        leading={<IconTile currency={currency} />}
        trailing={
          <Row>
            <RateChange isBadge change={rate?.change ?? null} />
            <Icon name={action.actionIcon} size={18} color="textMuted" />
          </Row>
        }
        onPress={action.onPress}
      />
      <LineChart
        values={points.map((point) => point.mid)}
        label={t("markets.detail.chart", { name, range: t("markets.ranges.day") })}
      />
      <BankPrices prices={prices} />
    </Card>
  );
}

export function BankPrices({ prices }: Pick<RateCardProps, "prices">) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const columns = [
    { label: t("markets.bankBuys"), price: prices?.buy, align: undefined },
    { label: t("markets.bankSells"), price: prices?.sell, align: "right" as const },
  ];
  return (
    <Row spread style={styles.prices}>
      {columns.map(({ label, price, align }) => (
        <Stack key={label} accessible>
          <Text variant="caption" color="textMuted" align={align}>
            {label}
          </Text>
          <Text variant="rowTitle" align={align} tabular>
            {price ? formatMoney(price, "TRY", PRICE_FORMAT) : "–"}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  prices: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
