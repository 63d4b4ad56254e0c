import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AmountField } from "@/components/AmountField";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { AmountHeadline } from "@/components/loans/AmountHeadline";
import type { Schemas } from "@/lib/api/types";
import { useAmountInput } from "@/lib/calculators/useAmountInput";
import { useProfitShareEstimate } from "@/lib/calculators/useEstimates";
import { useFormat } from "@/lib/i18n/useFormat";
import { type Currency, Decimal } from "@/utils/money";

import { CurrencySelect } from "./CurrencySelect";
import { EstimateView } from "./EstimateView";
import { NextStepButton } from "./NextStepButton";

const TERMS = [1, 3, 6, 12] as const;

export function ProfitShareCalculator({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amount, field } = useAmountInput("100000");
  const [currency, setCurrency] = useState<Currency>("TRY");
  const [termMonths, setTermMonths] = useState<(typeof TERMS)[number]>(3);
  const estimate = useProfitShareEstimate(amount ? { amount, currency, termMonths } : null);

  const prefill = { currency, termMonths, amount: amount ?? undefined };
  const footer = (
    <NextStepButton
      capability="manage_accounts"
      label={t("calculators.profitShare.open")}
      onPress={() => navigation.navigate("OpenAccount", { type: "participation", ...prefill })}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Card>
        <CurrencySelect
          label={t("calculators.profitShare.currency")}
          value={currency}
          onChange={setCurrency}
        />
        <AmountField label={t("common.amount")} currency={currency} {...field} />
        <SegmentedControl
          options={TERMS.map((months) => ({
            value: months,
            label: t("loans.terms.months", { months }),
          }))}
          value={termMonths}
          onChange={setTermMonths}
        />
      </Card>
      <EstimateView query={estimate} hasInput={amount !== null}>
        {(result) => <ProfitShareResult estimate={result} />}
      </EstimateView>
    </Screen>
  );
}

function ProfitShareResult({ estimate }: { estimate: Schemas["ProfitShareEstimate"] }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPercent } = useFormat();
  const { currency } = estimate;
  const customerShare = new Decimal(estimate.sharingRatio).times(100);
  return (
    <>
      <Card aria-live="polite">
        <AmountHeadline
          label={t("calculators.profitShare.netProfit")}
          amount={estimate.netProfit}
          currency={currency}
          caption={t("calculators.profitShare.total", {
            amount: formatMoney(estimate.total, currency),
          })}
        />
        <Banner message={t("calculators.profitShare.note")} />
      </Card>
      <DetailList
        details={[
          {
            label: t("calculators.profitShare.grossProfit"),
            value: formatMoney(estimate.grossProfit, currency),
          },
          {
            label: t("calculators.profitShare.withholding", {
              rate: formatPercent(estimate.withholdingRate),
            }),
            value: formatMoney(estimate.withholding, currency),
          },
          {
            label: t("calculators.profitShare.annualRate"),
            value: formatPercent(estimate.annualGrossRate),
          },
          {
            label: t("calculators.profitShare.sharingRatio"),
            value: `${customerShare.toFixed()}/${customerShare.negated().plus(100).toFixed()}`,
          },
          {
            label: t("calculators.profitShare.maturityDate"),
            value: formatDate(estimate.maturityDate),
          },
        ]}
      />
    </>
  );
}
