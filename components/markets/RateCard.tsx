import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { LineChart } from "@/components/LineChart";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import {
  calculateRangeChange,
  type QuotedCurrency,
  type Rate,
  useRateHistory,
} from "@/lib/markets/useRates";

import { BankPrices } from "./BankPrices";
import { RateChange } from "./RateChange";
import { RateTile } from "./RateTile";

interface RateCardProps {
  currency: QuotedCurrency;
  rate: Rate | undefined;
  /** A quote's prices, which replace the indicative ones. */
  prices?: Pick<Rate, "buy" | "sell">;
  actionIcon: IconName;
  actionLabel: string;
  onPress: () => void;
}

/** Shows one asset with its 24-hour chart and the bank's buy and sell prices. */
export function RateCard({ currency, rate, prices = rate, ...action }: RateCardProps) {
  const { t } = useTranslation();
  const points = useRateHistory(currency, "day").data ?? [];
  const name = t(`common.currencyNames.${currency}`);
  // `rate.change` is measured from midnight, so its sign can contradict the 24-hour chart.
  const change = rate ? calculateRangeChange(rate.mid, points) : null;
  return (
    <Card flush>
      <ListRow
        aria-label={`${action.actionLabel}: ${name}`}
        title={name}
        subtitle={`${currency}/TRY`}
        leading={<RateTile currency={currency} />}
        valueCaption={
          change && (
            <>
              <RateChange isBadge change={change} />
              <Text variant="caption" color="textMuted">
                {t("markets.periods.day")}
              </Text>
            </>
          )
        }
        trailing={<Icon name={action.actionIcon} size={18} color="textMuted" />}
        onPress={action.onPress}
      />
      <LineChart
        values={points.map((point) => point.mid)}
        label={t("markets.detail.chart", { name, range: t("markets.ranges.day") })}
      />
      <BankPrices currency={currency} prices={prices} />
    </Card>
  );
}
