import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AmountField } from "@/components/AmountField";
import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { ProductSelector } from "@/components/financing/ProductSelector";
import { MAX_MONTHLY_PERCENT, parseMonthlyRate } from "@/lib/calculators/inputs";
import { useAmountInput } from "@/lib/calculators/useAmountInput";
import { useFinancingEstimate } from "@/lib/calculators/useEstimates";
import type { Product } from "@/lib/financing/queries";
import { MAX_TERM_MONTHS, parseTermMonths } from "@/lib/financing/term";
import { useIsCommercial } from "@/lib/financing/useApplicationForm";
import { useFormat } from "@/lib/i18n/useFormat";
import { keepDigits } from "@/utils/text";

import { EstimateView } from "./EstimateView";
import { FinancingResult } from "./FinancingResult";
import { NextStepButton } from "./NextStepButton";

export function FinancingCalculator({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const navigation = useNavigation();
  const isCommercial = useIsCommercial();
  const [product, setProduct] = useState<Product>("general_goods");
  const { amount, field } = useAmountInput("100000");
  const [termText, setTermText] = useState("12");
  // Empty means the published rate, which the field shows as its placeholder.
  const [rateText, setRateText] = useState("");

  const termMonths = parseTermMonths(termText);
  const monthlyProfitRate = rateText.trim() ? parseMonthlyRate(rateText) : undefined;
  const input =
    amount && termMonths && monthlyProfitRate !== null
      ? { product, amount, termMonths, monthlyProfitRate, isCommercial }
      : null;
  const estimate = useFinancingEstimate(input);
  const publishedRate = estimate.data && formatPercent(estimate.data.publishedProfitRate, 4);

  const prefill = { product, amount: amount ?? undefined, termMonths: termMonths ?? undefined };
  const footer = (
    <NextStepButton
      capability="apply_for_financing"
      label={t("calculators.financing.apply")}
      onPress={() => navigation.navigate("FinancingForm", prefill)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Card>
        <ProductSelector value={product} onChange={setProduct} />
        <AmountField label={t("loans.terms.amount")} currency="TRY" {...field} />
        <Row gap="md" style={styles.fields}>
          <Stack style={styles.field}>
            <TextField
              label={t("financing.form.termMonths")}
              inputMode="numeric"
              returnKeyType="done"
              value={termText}
              onChangeText={(text) => setTermText(keepDigits(text))}
              error={
                termText && !termMonths
                  ? t("financing.form.termInvalid", { maxTermMonths: MAX_TERM_MONTHS })
                  : undefined
              }
            />
          </Stack>
          <Stack style={styles.field}>
            <TextField
              label={t("loans.terms.rate")}
              inputMode="decimal"
              returnKeyType="done"
              placeholder={publishedRate?.replace("%", "")}
              trailing={<Text color="textMuted">%</Text>}
              value={rateText}
              onChangeText={setRateText}
              hint={
                monthlyProfitRate && publishedRate
                  ? t("calculators.financing.publishedRate", { rate: publishedRate })
                  : undefined
              }
              error={
                monthlyProfitRate === null
                  ? t("calculators.financing.rateInvalid", { maximum: MAX_MONTHLY_PERCENT })
                  : undefined
              }
            />
          </Stack>
        </Row>
      </Card>
      <EstimateView query={estimate} hasInput={input !== null}>
        {(result) => <FinancingResult estimate={result} />}
      </EstimateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: "wrap", alignItems: "flex-start" },
  field: { flexGrow: 1, flexBasis: 136 },
});
