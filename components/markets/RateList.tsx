import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { SkeletonList } from "@/components/Skeleton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Query } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { getPriceFormat, QUOTED_CURRENCIES, type Rate } from "@/lib/markets/useRates";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { size, space } from "@/styles/tokens";

import { NoRates } from "./NoRates";
import { RateChange, useChangeAppearance } from "./RateChange";
import { RateTile } from "./RateTile";

const PRICE_COLUMN_WIDTH = 74;

export function RateList({ query }: { query: Query<Rate[]> }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const isCompact = useCompactLayout();
  const columnStyle = useColumnStyle();
  return (
    <QueryView query={query} skeleton={<SkeletonList rowCount={QUOTED_CURRENCIES.length} />}>
      {(rates) =>
        rates[0] ? (
          <Stack gap="sm">
            <ListCard>
              {!isCompact && (
                <Row aria-hidden style={styles.header}>
                  <Stack fill />
                  {[t("markets.bankBuys"), t("markets.bankSells")].map((label) => (
                    <Text
                      key={label}
                      variant="caption"
                      color="textMuted"
                      align="right"
                      style={columnStyle}
                    >
                      {label}
                    </Text>
                  ))}
                </Row>
              )}
              {rates.map((rate) => (
                <RateRow key={rate.currency} rate={rate} />
              ))}
            </ListCard>
            <Text variant="caption" color="textMuted">
              {t("markets.rates.footnote", { time: formatRecentTime(rates[0].at) })}
            </Text>
          </Stack>
        ) : (
          <NoRates onRetry={query.refresh} />
        )
      }
    </QueryView>
  );
}

function RateRow({ rate }: { rate: Rate }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const isCompact = useCompactLayout();
  const columnStyle = useColumnStyle();
  const change = useChangeAppearance(rate.change);
  const { decimalPlaces } = getPriceFormat(rate.currency);
  const [buy, sell] = [rate.buy, rate.sell].map((price) => formatNumber(price, decimalPlaces));
  const name = t(`markets.assetNames.${rate.currency}`);
  const prices = [`${t("markets.bankBuys")} ${buy}`, `${t("markets.bankSells")} ${sell}`];
  const control = {
    "aria-label": [name, ...prices, change?.label].filter(Boolean).join(", "),
    onPress: () => navigation.navigate("RateDetail", { currency: rate.currency }),
  };

  if (isCompact) {
    const valueCaption = <RateChange change={rate.change} />;
    return (
      <ListRow title={name} subtitle={prices.join("\n")} valueCaption={valueCaption} {...control} />
    );
  }
  return (
    <Touchable style={styles.row} {...control}>
      <Row fill gap="md">
        <RateTile currency={rate.currency} />
        <Stack fill>
          <Text variant="rowTitle">{name}</Text>
          <RateChange change={rate.change} />
        </Stack>
      </Row>
      {[buy, sell].map((price, index) => (
        <Text key={index} variant="rowTitle" align="right" tabular style={columnStyle}>
          {price}
        </Text>
      ))}
    </Touchable>
  );
}

function useColumnStyle() {
  return { minWidth: PRICE_COLUMN_WIDTH * useWindowDimensions().fontScale };
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: {
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
