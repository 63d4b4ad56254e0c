import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { OptionSheet } from "@/components/OptionSheet";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { estimateCrossRate } from "@/lib/markets/crossRate";
import { getTradeMode, type TradePair } from "@/lib/markets/tradeSelection";
import type { Quote } from "@/lib/markets/useQuote";
import { QUOTED_CURRENCIES, type Rate } from "@/lib/markets/useRates";
import { useTradeFormat } from "@/lib/markets/useTradeFormat";
import { space } from "@/styles/tokens";
import type { Currency } from "@/utils/money";

import { RateCard } from "./RateCard";
import { useTrade } from "./TradeProvider";

type Side = keyof TradePair;

interface TradePairCardProps {
  pair: TradePair;
  rates: Rate[] | undefined;
  onChange: (pair: TradePair) => void;
}

/** Shows the traded asset and its price in TRY, or both assets and their cross rate. */
export function TradePairCard(props: TradePairCardProps) {
  return <PairCard {...props} quote={useTrade().quoting.quote} />;
}

/** Memoised, because `useTrade` changes on each keystroke and the quote does not. */
const PairCard = memo(function PairCard({
  pair,
  rates,
  quote,
  onChange,
}: TradePairCardProps & { quote: Quote | undefined }) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useTradeFormat();
  const [sheet, setSheet] = useState({ side: "to" as Side, isOpen: false });
  const findRate = (currency: Currency) => rates?.find((rate) => rate.currency === currency);
  const swapSides = () => onChange({ from: pair.to, to: pair.from });

  function changeCurrency(currency: Currency) {
    const changed = { ...pair, [sheet.side]: currency };
    if (changed.from === changed.to) swapSides();
    else onChange(changed);
  }

  const assetSide = getTradeMode(pair) === "sell" ? "from" : "to";
  const asset = pair[assetSide];
  const [soldRate, boughtRate] = [findRate(pair.from), findRate(pair.to)];
  const crossRate = quote ?? (soldRate && boughtRate && estimateCrossRate(soldRate, boughtRate));

  return (
    <>
      {getTradeMode(pair) !== "arbitrage" && asset !== "TRY" ? (
        <RateCard
          currency={asset}
          rate={findRate(asset)}
          prices={quote}
          actionIcon="chevron-down"
          actionLabel={t(`markets.trade.sides.${assetSide}`)}
          onPress={() => setSheet({ side: assetSide, isOpen: true })}
        />
      ) : (
        <ListCard>
          {(["from", "to"] as const).map((side) => (
            <ListRow
              key={side}
              aria-label={`${t(`markets.trade.sides.${side}`)}: ${t(`common.currencyNames.${pair[side]}`)}`}
              title={t(`common.currencyNames.${pair[side]}`)}
              subtitle={t(`markets.trade.sides.${side}`)}
              leading={<IconTile currency={pair[side]} />}
              trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
              onPress={() => setSheet({ side, isOpen: true })}
            />
          ))}
          <Row spread style={styles.crossRate}>
            <Stack accessible style={styles.price}>
              <Text variant="caption" color="textMuted">
                {t("markets.trade.crossRate")}
              </Text>
              <Text variant="rowTitle" tabular>
                {crossRate ? formatUnitPrice(crossRate) : "–"}
              </Text>
            </Stack>
            <IconButton icon="swap-vertical" label={t("markets.trade.swap")} onPress={swapSides} />
          </Row>
        </ListCard>
      )}
      <OptionSheet<Currency>
        title={t(`markets.trade.sides.${sheet.side}`)}
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        options={QUOTED_CURRENCIES.map((currency) => ({
          value: currency,
          title: t(`common.currencyNames.${currency}`),
          subtitle: currency,
          leading: <IconTile currency={currency} />,
        }))}
        value={pair[sheet.side]}
        onChange={changeCurrency}
      />
    </>
  );
});

const styles = StyleSheet.create({
  price: { flexShrink: 1 },
  crossRate: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
});
