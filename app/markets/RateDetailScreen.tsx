import { useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { DetailList } from "@/components/DetailList";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton } from "@/components/Skeleton";
import { NoRates } from "@/components/markets/NoRates";
import { RateAlertButton } from "@/components/markets/RateAlertButton";
import { RateAlertList } from "@/components/markets/RateAlertList";
import { RateChart } from "@/components/markets/RateChart";
import { StaleRatesBanner } from "@/components/markets/StaleRatesBanner";
import { useFormat } from "@/lib/i18n/useFormat";
import { useRateAlerts } from "@/lib/markets/useRateAlerts";
import {
  getPriceFormat,
  type QuotedCurrency,
  type RateRange,
  useRateHistory,
  useRates,
} from "@/lib/markets/useRates";
import { useCapability } from "@/lib/policies/capabilities";
import { useUser } from "@/lib/session/store";
import { Decimal } from "@/utils/money";

const RANGES: RateRange[] = ["day", "week", "month", "year"];
const SKELETON_HEIGHT = 360;

export function RateDetailScreen({ navigation, route }: ScreenProps<"RateDetail">) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormat();
  const currency = route.params.currency as QuotedCurrency;
  const [range, setRange] = useState<RateRange>("day");
  const [pickedPrice, setPickedPrice] = useState<string>();
  const rates = useRates();
  const history = useRateHistory(currency, range);
  const alerts = useRateAlerts();
  const user = useUser();
  const canPay = useCapability("pay");
  const canSetAlert = useCapability("manage_profile");
  const rate = rates.data?.find((item) => item.currency === currency);
  const name = t(`common.currencyNames.${currency}`);
  const points = history.data ?? [];
  function formatExtreme(extreme: "min" | "max", field: "low" | "high") {
    if (points.length === 0) return undefined;
    const price = Decimal[extreme](...points.map((point) => point[field])).toFixed();
    return formatMoney(price, "TRY", getPriceFormat(currency));
  }

  useLayoutEffect(() => navigation.setOptions({ title: name }), [navigation, name]);

  const signInButton = (
    <Button
      label={t("markets.signInToTrade")}
      onPress={() => navigation.navigate("SignIn", { kind: "individual" })}
    />
  );
  const tradeButtons = canPay && (
    <ButtonRow>
      <MoneyButton
        fill
        variant="secondary"
        label={t("markets.modes.sell")}
        onPress={() => navigation.navigate("Trade", { fromCurrency: currency })}
      />
      <MoneyButton
        fill
        label={t("markets.modes.buy")}
        onPress={() => navigation.navigate("Trade", { toCurrency: currency })}
      />
    </ButtonRow>
  );
  return (
    <Screen queries={[rates, history]} footer={user ? tradeButtons : signInButton}>
      <StaleRatesBanner rates={rate && [rate]} />
      <QueryView query={rates} skeleton={<Skeleton height={SKELETON_HEIGHT} />}>
        {() =>
          rate ? (
            <>
              <RateChart rate={rate} range={range} history={history} onPickPrice={setPickedPrice} />
              <SegmentedControl
                options={RANGES.map((value) => ({ value, label: t(`markets.ranges.${value}`) }))}
                value={range}
                onChange={setRange}
              />
              {canSetAlert && (
                <RateAlertButton
                  rate={rate}
                  pickedPrice={pickedPrice}
                  onClose={() => setPickedPrice(undefined)}
                />
              )}
              <RateAlertList alerts={alerts.data?.filter((item) => item.currency === currency)} />
              <DetailList
                details={[
                  { label: t("markets.detail.high"), value: formatExtreme("max", "high") },
                  { label: t("markets.detail.low"), value: formatExtreme("min", "low") },
                  { label: t("markets.detail.updatedAt"), value: formatRecentTime(rate.at) },
                ]}
              />
            </>
          ) : (
            <NoRates onRetry={rates.refresh} />
          )
        }
      </QueryView>
    </Screen>
  );
}
