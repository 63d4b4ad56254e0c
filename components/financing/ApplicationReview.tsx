import { useTranslation } from "react-i18next";

import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner, ErrorBanner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScheduleSheet } from "@/components/loans/ScheduleSheet";
import { useFinancingEstimate } from "@/lib/calculators/useEstimates";
import { type ApplicationRequest, useIsCommercial } from "@/lib/financing/useApplicationForm";
import { useFormat } from "@/lib/i18n/useFormat";
import type { MoneyAction } from "@/lib/moneyActions/useMoneyAction";

import { ApplicationTerms } from "./ApplicationTerms";

interface ApplicationReviewProps {
  request: ApplicationRequest;
  submission: MoneyAction<ApplicationRequest>;
}

export function ApplicationReview({ request, submission }: ApplicationReviewProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const isCommercial = useIsCommercial();
  const { product, amount, termMonths, price } = request;
  const query = useFinancingEstimate({ product, amount, termMonths, price, isCommercial });

  const footer = query.data && (
    <>
      <ErrorBanner error={submission.error} />
      <MoneyButton
        label={t("financing.form.submit")}
        isLoading={submission.status === "submitting"}
        onPress={() => submission.submit(request)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <QueryView query={query}>
        {({
          installmentAmountWithTax: installmentAmount,
          totalAmount,
          monthlyProfitRate,
          schedule,
        }) => (
          <>
            <AmountHeadline
              label={t("loans.terms.installment")}
              amount={installmentAmount}
              currency="TRY"
              caption={t("financing.form.rateWithTax", {
                rate: formatPercent(monthlyProfitRate, 4),
              })}
            />
            <ApplicationTerms
              terms={{
                ...request,
                isCommercial,
                installmentAmount,
                totalAmount,
                monthlyProfitRate,
              }}
            />
            <ScheduleSheet schedule={schedule} />
            <Banner message={t("financing.form.reviewNote")} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
