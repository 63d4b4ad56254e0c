import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ErrorBanner } from "@/components/Banner";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Recalculating } from "@/components/calculators/Recalculating";
import type { Estimate, FinancingEstimate } from "@/lib/calculators/useEstimates";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCompactLayout } from "@/lib/useCompactLayout";

/** Shows the estimated installment for the form's current values, above the submit button. */
export function InstallmentPreview({ estimate }: { estimate: Estimate<FinancingEstimate> }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  // In the compact layout the rates would cover the form. The review step still shows them.
  const showsRates = !useCompactLayout();
  if (estimate.error) return <ErrorBanner error={estimate.error} onRetry={estimate.refresh} />;
  if (!estimate.data) return null;
  const rate = formatPercent(estimate.data.monthlyProfitRate, 4);
  return (
    <Recalculating isActive={!estimate.isCurrent}>
      <Row spread accessible aria-live="polite">
        <Stack style={styles.labels}>
          <Text variant="label">{t("loans.terms.installment")}</Text>
          {showsRates && (
            <>
              <Text variant="caption" color="textMuted">
                {t("financing.form.rateWithTax", { rate })}
              </Text>
              <Text variant="caption" color="textMuted">
                {t("financing.form.annualCost", {
                  rate: formatPercent(estimate.data.annualCostRate),
                })}
              </Text>
            </>
          )}
        </Stack>
        <Text variant="figure" tabular>
          {formatMoney(estimate.data.installmentAmountWithTax, "TRY")}
        </Text>
      </Row>
    </Recalculating>
  );
}

const styles = StyleSheet.create({ labels: { flexGrow: 1, flexBasis: 120 } });
