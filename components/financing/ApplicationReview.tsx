import { useTranslation } from "react-i18next";

import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner, ErrorBanner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScheduleSheet } from "@/components/loans/ScheduleSheet";
import { type ApplicationRequest, useIsCommercial } from "@/lib/financing/useApplicationForm";
import { useApplicationEstimate } from "@/lib/financing/useFormEstimate";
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
  const query = useApplicationEstimate(request);

  const footer = query.data && (
    <>
      <ErrorBanner error={submission.error} />
      <MoneyButton
        label={t("financing.form.submit")}
        // Stays loading after the submission succeeds, while the documents are uploaded.
        isLoading={submission.status !== "idle"}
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
          annualCostRate,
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
                annualCostRate,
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
