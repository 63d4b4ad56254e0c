import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { PlanDetails, PlanNotices, TermsDetails } from "@/components/saving/SavingDetails";
import { ReviewAmount } from "@/components/transfers/ReviewAmount";
import { getData } from "@/lib/api/client";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";
import { useApi } from "@/lib/services";

export function SavingOrderReviewScreen({ route }: ScreenProps<"SavingOrderReview">) {
  const { t } = useTranslation();
  const api = useApi();
  const { request, currency, plan } = route.params;

  const action = useMoneyAction({
    subject: { resultScreen: { name: "SavingOrder", idParameter: "orderId" } },
    send: (header) => getData(api.POST("/saving-orders", { params: { header }, body: request })),
    onSuccess: ({ id }) =>
      showResult({ name: "SavingOrder", params: { orderId: id, isNew: true } }),
  });
  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;

  const footer = (
    <>
      <ErrorBanner error={action.error} />
      <MoneyButton
        label={t("saving.review.confirm")}
        isLoading={action.status === "submitting"}
        onPress={action.submit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ReviewAmount
        amount={request.amount ?? plan.estimate.quantity}
        currency={request.amount ? "TRY" : currency}
        badgeLabel={`${t(`common.currencyNames.${currency}`)} · ${t(`saving.frequencies.${request.frequency}`)}`}
      />
      <PlanNotices plan={plan} />
      <TermsDetails terms={request} currency={currency} />
      <Banner message={t("saving.review.terms")} />
      <PlanDetails plan={plan} currency={currency} />
    </Screen>
  );
}
