import { useTranslation } from "react-i18next";

import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import type { Query } from "@/lib/api/useApiQuery";
import { convertAmount } from "@/lib/calculators/conversion";
import { selectAmount, useCalculatorStore } from "@/lib/calculators/store";
import { useFormat } from "@/lib/i18n/useFormat";
import { getPriceFormat, type Rate } from "@/lib/markets/useRates";

import { EstimateView } from "./EstimateView";

export function ConversionResult({ rates }: { rates: Query<Rate[]> }) {
  const amount = useCalculatorStore((inputs) => selectAmount(inputs, "converterAmount"));
  return (
    <EstimateView query={rates} hasInput={amount !== null}>
      {(items) => amount && <Conversion amount={amount} rates={items} />}
    </EstimateView>
  );
}

function Conversion({ amount, rates }: { amount: string; rates: Rate[] }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormat();
  const { from, to } = useCalculatorStore((inputs) => inputs.converterPair);
  const result = convertAmount(amount, from, to, rates);
  if (result === null) return <Banner tone="warning" message={t("calculators.converter.noRate")} />;

  const usedRates = rates.filter(({ currency }) => currency === from || currency === to);
  const prices = usedRates.map((rate) => {
    const side = rate.currency === from ? "buy" : "sell";
    return {
      label: t(`calculators.converter.${side}`, {
        name: t(`common.currencyNames.${rate.currency}`),
      }),
      value: formatMoney(rate[side], "TRY", getPriceFormat(rate.currency)),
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
