import { memo } from "react";
import { useTranslation } from "react-i18next";

import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner } from "@/components/Banner";
import { Card, Divider } from "@/components/Card";
import { Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { ScheduleSheet } from "@/components/loans/ScheduleSheet";
import type { FinancingEstimate } from "@/lib/calculators/useEstimates";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

import { ScheduleChart } from "./ScheduleChart";

export const FinancingResult = memo(function FinancingResult({
  estimate,
}: {
  estimate: FinancingEstimate;
}) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const { maxTermMonths, schedule } = estimate;
  return (
    <>
      <Card aria-live="polite">
        <AmountHeadline
          label={t("loans.terms.installment")}
          amount={estimate.installmentAmount}
          currency="TRY"
          caption={t("calculators.financing.withoutTax")}
        />
        <Divider />
        <Stack gap="sm">
          <SummaryLine
            label={t("calculators.financing.withTax")}
            value={formatMoney(estimate.installmentAmountWithTax, "TRY")}
          />
          <SummaryLine
            label={t("loans.terms.total")}
            value={formatMoney(estimate.totalAmount, "TRY")}
          />
          {!new Decimal(estimate.allocationFee).isZero() && (
            <SummaryLine
              label={t("calculators.financing.fee")}
              value={formatMoney(estimate.allocationFee, "TRY")}
            />
          )}
          <SummaryLine
            label={t("loans.terms.annualCostRate")}
            value={formatPercent(estimate.annualCostRate)}
          />
        </Stack>
      </Card>
      {schedule.length > maxTermMonths && (
        <Banner
          tone="warning"
          message={
            maxTermMonths === 0
              ? t("financing.errors.financing_price_too_high")
              : t("calculators.financing.aboveMaxTerm", { maxTermMonths })
          }
        />
      )}
      <ScheduleChart estimate={estimate} />
      <ScheduleSheet schedule={schedule} />
    </>
  );
});
