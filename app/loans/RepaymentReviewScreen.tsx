import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { RebateBreakdown } from "@/components/loans/RebateBreakdown";
import { RepaymentDetails } from "@/components/loans/RepaymentDetails";
import { getData } from "@/lib/api/client";
import { hasErrorCode, isClientError } from "@/lib/api/errors";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import type { Repayment } from "@/lib/loans/queries";
import { useRepaymentDraft } from "@/lib/loans/useRepaymentDraft";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";
import { useSubjectAction } from "@/lib/moneyActions/useSubjectAction";
import { useApi } from "@/lib/services";

export function RepaymentReviewScreen({ navigation, route }: ScreenProps<"RepaymentReview">) {
  const { t } = useTranslation();
  const draft = useRepaymentDraft(route.params);
  const refreshCustomerData = useRefreshCustomerData();

  function showForm() {
    // After a client error, the cached balance or schedule may be stale.
    refreshCustomerData();
    // A saved transaction opens this screen without the form in the stack. `popTo` then replaces
    // this screen with the form.
    navigation.popTo("LoanRepayment", route.params);
  }

  if (draft.data) {
    return <DraftConfirmation draft={draft.data} onChange={showForm} onRenew={draft.refresh} />;
  }
  return (
    <Screen>
      {isClientError(draft.error) ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t("loans.repayment.refusedTitle")}
          message={getErrorMessage(draft.error)}
          action={{ label: t("common.change"), onPress: showForm }}
        />
      ) : (
        <QueryView query={draft}>{() => null}</QueryView>
      )}
    </Screen>
  );
}

interface DraftConfirmationProps {
  draft: Repayment;
  onChange: () => void;
  onRenew: () => void;
}

function DraftConfirmation({ draft, onChange, onRenew }: DraftConfirmationProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { id } = draft;

  const action = useSubjectAction(
    {
      path: "/loan-repayments/{id}",
      id,
      resultScreen: { name: "RepaymentDetail", params: { repaymentId: id, isResult: true } },
    },
    (header) =>
      getData(api.POST("/loan-repayments", { params: { header }, body: { draftId: id } })),
  );

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  const recoveryButton = hasErrorCode(action.error, "draft_expired") ? (
    <MoneyButton label={t("common.staleDraft.renew")} onPress={onRenew} />
  ) : (
    <Button label={t("common.change")} onPress={onChange} />
  );
  const footer = (
    <>
      <ErrorBanner error={action.error} />
      {isClientError(action.error) ? (
        recoveryButton
      ) : (
        <MoneyButton
          label={t(`loans.repayment.${draft.willNeedApproval ? "sendForApproval" : "confirm"}`)}
          isLoading={action.status === "submitting"}
          onPress={action.submit}
        />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <AmountHeadline label={t("loans.repayment.total")} amount={draft.amount} currency="TRY" />
      {draft.willNeedApproval && (
        <Banner
          tone="warning"
          message={[
            t("loans.repayment.needsApproval"),
            draft.periodDayCount > 0 && t("loans.early.repricing"),
          ]
            .filter(Boolean)
            .join(" ")}
        />
      )}
      <RebateBreakdown repayment={draft} />
      <RepaymentDetails repayment={draft} />
    </Screen>
  );
}
