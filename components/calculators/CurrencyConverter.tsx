import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AmountField } from "@/components/AmountField";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { AmountHeadline } from "@/components/loans/AmountHeadline";
import type { Schemas } from "@/lib/api/types";
import { convertAmount } from "@/lib/calculators/conversion";
import { useAmountInput } from "@/lib/calculators/useAmountInput";
import { useFormat } from "@/lib/i18n/useFormat";
import { useRates } from "@/lib/markets/useRates";
import type { Currency } from "@/utils/money";

import { CurrencySelect } from "./CurrencySelect";
import { EstimateView } from "./EstimateView";
import { NextStepButton } from "./NextStepButton";

const RATE_DECIMAL_PLACES = 4;

interface Pair {
  from: Currency;
  to: Currency;
}

export function CurrencyConverter({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rates = useRates();
  const { amount, field } = useAmountInput("100");
  const [pair, setPair] = useState<Pair>({ from: "USD", to: "TRY" });
  const { from, to } = pair;
  const swapped = { from: to, to: from };

  const footer = (
    <NextStepButton
      capability="pay"
      label={t("calculators.converter.trade")}
      onPress={() =>
        navigation.navigate("Trade", {
          fromCurrency: from,
          toCurrency: to,
          fromAmount: amount ?? undefined,
        })
      }
    />
  );
  return (
    <Screen queries={[rates]} header={header} footer={footer}>
      <Card>
        <AmountField label={t("common.amount")} currency={from} {...field} />
        <Row gap="xs">
          <Stack fill gap="md">
            <CurrencySelect
              label={t("calculators.converter.from")}
              value={from}
              onChange={(currency) => setPair(currency === to ? swapped : { from: currency, to })}
            />
            <CurrencySelect
              label={t("calculators.converter.to")}
              value={to}
              onChange={(currency) => setPair(currency === from ? swapped : { from, to: currency })}
            />
          </Stack>
          <IconButton
            icon="swap-vertical"
            label={t("calculators.converter.swap")}
            onPress={() => setPair(swapped)}
          />
        </Row>
      </Card>
      <EstimateView query={rates} hasInput={amount !== null}>
        {(items) => amount && <Conversion amount={amount} pair={pair} rates={items} />}
      </EstimateView>
    </Screen>
  );
}

interface ConversionProps {
  amount: string;
  pair: Pair;
  rates: Schemas["RateResponse"][];
}

function Conversion({ amount, pair: { from, to }, rates }: ConversionProps) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormat();
  const result = convertAmount(amount, from, to, rates);
  if (result === null) return <Banner tone="warning" message={t("calculators.converter.noRate")} />;

  const usedRates = rates.filter(({ currency }) => currency === from || currency === to);
  const prices = usedRates.map((rate) => {
    const side = rate.currency === from ? "buy" : "sell";
    return {
      label: t(`calculators.converter.${side}`, { name: rate.currency }),
      value: formatMoney(rate[side], "TRY", { decimalPlaces: RATE_DECIMAL_PLACES }),
    };
  });
  const oldestTime = Math.min(...usedRates.map((rate) => Date.parse(rate.at)));
  return (
    <>
      {usedRates.some((rate) => rate.isStale) && (
        <Banner tone="warning" icon="time-outline" message={t("calculators.converter.stale")} />
      )}
      <Card aria-live="polite">
        <AmountHeadline
          label={t("calculators.converter.result")}
          amount={result}
          currency={to}
          caption={t("calculators.converter.note")}
        />
      </Card>
      <DetailList
        details={[
          ...prices,
          { label: t("calculators.converter.quotedAt"), value: formatRecentTime(oldestTime) },
        ]}
      />
    </>
  );
}
