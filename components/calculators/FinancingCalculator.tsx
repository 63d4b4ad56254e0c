import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { ProductSelector } from "@/components/financing/ProductSelector";
import { MAX_MONTHLY_PERCENT, parseMonthlyRate } from "@/lib/calculators/inputs";
import { selectAmount, useCalculatorStore } from "@/lib/calculators/store";
import { useFinancingEstimate, usePublishedProfitRate } from "@/lib/calculators/useEstimates";
import type { Product } from "@/lib/financing/queries";
import { MAX_TERM_MONTHS, parseTermMonths } from "@/lib/financing/term";
import { useIsCommercial } from "@/lib/financing/useApplicationForm";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { keepDigits } from "@/utils/text";

import { CalculatorAmountField } from "./CalculatorAmountField";
import { EstimateView } from "./EstimateView";
import { FinancingResult } from "./FinancingResult";
import { NextStepButton } from "./NextStepButton";

const RATE_DECIMAL_PLACES = 4;

export function FinancingCalculator({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const product = useCalculatorStore((inputs) => inputs.financingProduct);

  function openApplicationForm() {
    const inputs = useCalculatorStore.getState();
    navigation.navigate("FinancingForm", {
      product,
      amount: selectAmount(inputs, "financingAmount") ?? undefined,
      termMonths: parseTermMonths(inputs.financingTermText) ?? undefined,
    });
  }

  const footer = (
    <NextStepButton
      capability="apply_for_financing"
      label={t("calculators.financing.apply")}
      onPress={openApplicationForm}
    />
  );
  const fieldStyle = [styles.field, useCompactLayout() && styles.fullWidth];
  return (
    <Screen header={header} footer={footer}>
      <Card>
        <ProductSelector
          value={product}
          onChange={(value) => useCalculatorStore.setState({ financingProduct: value })}
        />
        <CalculatorAmountField
          name="financingAmount"
          label={t("loans.terms.amount")}
          currency="TRY"
        />
        <Row gap="md" style={styles.fields}>
          <Stack style={fieldStyle}>
            <TermField />
          </Stack>
          <Stack style={fieldStyle}>
            <RateField product={product} />
          </Stack>
        </Row>
      </Card>
      <FinancingEstimate product={product} />
    </Screen>
  );
}

function TermField() {
  const { t } = useTranslation();
  const text = useCalculatorStore((inputs) => inputs.financingTermText);
  const isInvalid = text !== "" && !parseTermMonths(text);
  return (
    <TextField
      label={t("financing.form.termMonths")}
      inputMode="numeric"
      returnKeyType="done"
      value={text}
      onChangeText={(value) =>
        useCalculatorStore.setState({ financingTermText: keepDigits(value) })
      }
      error={
        isInvalid ? t("financing.form.termInvalid", { maxTermMonths: MAX_TERM_MONTHS }) : undefined
      }
    />
  );
}

/** Shows the published rate as its placeholder, and under it once another rate is typed. */
function RateField({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const text = useCalculatorStore((inputs) => inputs.financingRateText);
  const publishedRate = usePublishedProfitRate(product, useIsCommercial());
  const rate = publishedRate && formatPercent(publishedRate, RATE_DECIMAL_PLACES);
  const isTyped = text.trim() !== "";
  const isInvalid = isTyped && parseMonthlyRate(text) === null;
  return (
    <TextField
      label={t("loans.terms.rate")}
      inputMode="decimal"
      returnKeyType="done"
      placeholder={rate?.replace("%", "")}
      trailing={<Text color="textMuted">%</Text>}
      value={text}
      onChangeText={(value) => useCalculatorStore.setState({ financingRateText: value })}
      hint={isTyped && rate ? t("calculators.financing.publishedRate", { rate }) : undefined}
      error={
        isInvalid
          ? t("calculators.financing.rateInvalid", { maximum: MAX_MONTHLY_PERCENT })
          : undefined
      }
    />
  );
}

function FinancingEstimate({ product }: { product: Product }) {
  const isCommercial = useIsCommercial();
  const inputs = useCalculatorStore();
  const amount = selectAmount(inputs, "financingAmount");
  const termMonths = parseTermMonths(inputs.financingTermText);
  const rateText = inputs.financingRateText.trim();
  const monthlyProfitRate = rateText ? parseMonthlyRate(rateText) : undefined;
  const input =
    amount && termMonths && monthlyProfitRate !== null
      ? { product, amount, termMonths, monthlyProfitRate, isCommercial }
      : null;
  const estimate = useFinancingEstimate(input);
  return (
    <EstimateView query={estimate} hasInput={input !== null}>
      {(result) => <FinancingResult estimate={result} />}
    </EstimateView>
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: "wrap", alignItems: "flex-start" },
  field: { flexGrow: 1, maxWidth: "100%", flexBasis: 136 },
  fullWidth: { flexBasis: "100%" },
});
