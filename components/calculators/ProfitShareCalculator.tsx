import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { FieldFrame } from "@/components/TextField";
import { selectAmount, useCalculatorStore } from "@/lib/calculators/store";
import { useProfitShareEstimate } from "@/lib/calculators/useEstimates";
import { TERM_MONTHS } from "@/lib/participation/labels";

import { CalculatorAmountField } from "./CalculatorAmountField";
import { CurrencySelect } from "./CurrencySelect";
import { EstimateView } from "./EstimateView";
import { NextStepButton } from "./NextStepButton";
import { ProfitShareResult } from "./ProfitShareResult";

export function ProfitShareCalculator({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currency = useCalculatorStore((inputs) => inputs.profitShareCurrency);
  const termMonths = useCalculatorStore((inputs) => inputs.profitShareTermMonths);

  function openAccountForm() {
    const amount = selectAmount(useCalculatorStore.getState(), "profitShareAmount") ?? undefined;
    navigation.navigate("OpenAccount", { type: "participation", currency, termMonths, amount });
  }

  const footer = (
    <NextStepButton
      capability="manage_accounts"
      label={t("calculators.profitShare.open")}
      onPress={openAccountForm}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Card>
        <CurrencySelect
          label={t("calculators.profitShare.currency")}
          value={currency}
          onChange={(value) => useCalculatorStore.setState({ profitShareCurrency: value })}
        />
        <CalculatorAmountField
          name="profitShareAmount"
          label={t("common.amount")}
          currency={currency}
        />
        <FieldFrame label={t("calculators.profitShare.term")}>
          <SegmentedControl
            options={TERM_MONTHS.map((months) => ({
              value: months,
              label: t("loans.terms.months", { months }),
            }))}
            value={termMonths}
            onChange={(value) => useCalculatorStore.setState({ profitShareTermMonths: value })}
          />
        </FieldFrame>
      </Card>
      <ProfitShareEstimate />
    </Screen>
  );
}

function ProfitShareEstimate() {
  const inputs = useCalculatorStore();
  const { profitShareCurrency: currency, profitShareTermMonths: termMonths } = inputs;
  const amount = selectAmount(inputs, "profitShareAmount");
  const estimate = useProfitShareEstimate(amount ? { amount, currency, termMonths } : null);
  return (
    <EstimateView query={estimate} hasInput={amount !== null}>
      {(result) => <ProfitShareResult estimate={result} />}
    </EstimateView>
  );
}
