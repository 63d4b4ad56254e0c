import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Card, Divider } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { AmountHeadline } from "@/components/loans/AmountHeadline";
import { ScheduleSheet } from "@/components/loans/ScheduleSheet";
import type { FinancingEstimate } from "@/lib/calculators/useEstimates";
import { useFormat } from "@/lib/i18n/useFormat";

import { ScheduleChart } from "./ScheduleChart";

export const FinancingResult = memo(function FinancingResult({
  estimate,
}: {
  estimate: FinancingEstimate;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { maxTermMonths, schedule } = estimate;
  const payables = [
    { label: t("calculators.financing.withTax"), amount: estimate.installmentAmountWithTax },
    { label: t("loans.terms.total"), amount: estimate.totalAmount },
  ];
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
        {payables.map(({ label, amount }) => (
          <Row key={label} spread accessible>
            <Text variant="secondary" color="textMuted">
              {label}
            </Text>
            <Text variant="rowTitle" tabular>
              {formatMoney(amount, "TRY")}
            </Text>
          </Row>
        ))}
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
