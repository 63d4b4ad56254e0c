import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { DebtAfterPayment } from "@/components/cards/DebtAfterPayment";
import { PaymentDetails } from "@/components/cards/PaymentDetails";
import { ReviewAmount } from "@/components/transfers/ReviewAmount";
import { getData } from "@/lib/api/client";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useApi } from "@/lib/services";

export function CardPaymentReviewScreen({ route }: ScreenProps<"CardPaymentReview">) {
  const { t } = useTranslation();
  const api = useApi();
  const { draftId } = route.params;
  const path = { id: draftId };
  const query = useApiQuery("/card-payments/{id}", { path });

  const action = useSubjectAction(
    {
      path: "/card-payments/{id}",
      id: draftId,
      resultScreen: { name: "CardPaymentReceipt", params: { paymentId: draftId } },
    },
    (header) => getData(api.POST("/card-payments", { params: { header }, body: { draftId } })),
  );

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  const footer = query.data && (
    <>
      <ErrorBanner error={action.error} />
      <MoneyButton
        label={t("cards.payment.confirm")}
        isLoading={action.status === "submitting"}
        onPress={action.submit}
      />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(draft) => (
          <>
            <ReviewAmount
              amount={draft.amount}
              currency="TRY"
              badgeLabel={t("cards.transactions.kinds.debt_payment")}
            />
            <PaymentDetails cardId={draft.cardId} accountId={draft.fromAccountId} />
            {draft.status === "draft" && (
              <DebtAfterPayment cardId={draft.cardId} amount={draft.amount} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
