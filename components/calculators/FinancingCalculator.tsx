import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextField, type TextFieldProps } from "@/components/TextField";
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
        <PercentField
          name="financingFeeRateText"
          label={t("calculators.financing.feeRate")}
          placeholder="0"
          hint={t("calculators.financing.feeRateHint")}
        />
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

/** Shows the published rate as the placeholder, and as the hint once the user types a rate. */
function RateField({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const text = useCalculatorStore((inputs) => inputs.financingRateText);
  const publishedRate = usePublishedProfitRate(product, useIsCommercial());
  const rate = publishedRate && formatPercent(publishedRate, RATE_DECIMAL_PLACES);
  const isTyped = text.trim() !== "";
  return (
    <PercentField
      name="financingRateText"
      label={t("loans.terms.rate")}
      placeholder={rate?.replace("%", "")}
      hint={isTyped && rate ? t("calculators.financing.publishedRate", { rate }) : undefined}
    />
  );
}

interface PercentFieldProps extends Pick<TextFieldProps, "label" | "placeholder" | "hint"> {
  name: "financingRateText" | "financingFeeRateText";
}

function PercentField({ name, ...props }: PercentFieldProps) {
  const { t } = useTranslation();
  const text = useCalculatorStore((inputs) => inputs[name]);
  return (
    <TextField
      {...props}
      inputMode="decimal"
      returnKeyType="done"
      trailing={<Text color="textMuted">%</Text>}
      value={text}
      onChangeText={(value) => useCalculatorStore.setState({ [name]: value })}
      error={
        parseOptionalRate(text) === null
          ? t("calculators.financing.rateInvalid", { maximum: MAX_MONTHLY_PERCENT })
          : undefined
      }
    />
  );
}

/** Returns undefined for an empty field, and null for an invalid one. */
function parseOptionalRate(text: string) {
  return text.trim() ? parseMonthlyRate(text) : undefined;
}

function FinancingEstimate({ product }: { product: Product }) {
  const isCommercial = useIsCommercial();
  const inputs = useCalculatorStore();
  const amount = selectAmount(inputs, "financingAmount");
  const termMonths = parseTermMonths(inputs.financingTermText);
  const monthlyProfitRate = parseOptionalRate(inputs.financingRateText);
  const allocationFeeRate = parseOptionalRate(inputs.financingFeeRateText);
  const input =
    amount && termMonths && monthlyProfitRate !== null && allocationFeeRate !== null
      ? { product, amount, termMonths, monthlyProfitRate, allocationFeeRate, isCommercial }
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
