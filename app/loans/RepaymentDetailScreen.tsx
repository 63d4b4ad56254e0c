import { type RefObject, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ShareableReceipt, ShareReceiptButton } from "@/components/ShareableReceipt";
import { CancelRepaymentButton } from "@/components/loans/CancelRepaymentButton";
import { RebateBreakdown } from "@/components/loans/RebateBreakdown";
import { RepaymentDetails } from "@/components/loans/RepaymentDetails";
import { REPAYMENT_APPEARANCES } from "@/components/loans/appearances";
import { SaveTransactionButton } from "@/components/saved/SaveTransactionButton";
import { useUserId } from "@/lib/api/useApiQuery";
import { getProductName } from "@/lib/loans/names";
import { type Repayment, useLoan, useRepayment } from "@/lib/loans/queries";

export function RepaymentDetailScreen({ navigation, route }: ScreenProps<"RepaymentDetail">) {
  const { t } = useTranslation();
  const query = useRepayment(route.params.repaymentId);
  const receiptRef = useRef<View>(null);

  function closeReceipt() {
    const loanId = route.params.isResult && query.data?.loanId;
    if (loanId) navigation.popTo("LoanDetail", { loanId });
    else navigation.goBack();
  }

  const footer = (
    <>
      {query.data && <ReceiptActions repayment={query.data} receiptRef={receiptRef} />}
      <Button label={t("common.done")} onPress={closeReceipt} />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(repayment) => {
          const { status, kind } = repayment;
          const hasClosedLoan = status === "paid" && (kind === "payoff" || kind === "withdrawal");
          const appearance = REPAYMENT_APPEARANCES[status];
          return (
            <ShareableReceipt ref={receiptRef}>
              <ResultHeader
                title={t(
                  hasClosedLoan
                    ? "loans.repayment.closedHeadline"
                    : `loans.repayment.headlines.${status}`,
                )}
                {...appearance}
              >
                <LargeAmount amount={repayment.amount} currency="TRY" />
                <Badge tone={appearance.tone} label={t(`loans.repayment.statuses.${status}`)} />
              </ResultHeader>
              <RepaymentDetails repayment={repayment} />
              <RebateBreakdown repayment={repayment} />
            </ShareableReceipt>
          );
        }}
      </QueryView>
    </Screen>
  );
}

interface ReceiptActionsProps {
  repayment: Repayment;
  receiptRef: RefObject<View | null>;
}

function ReceiptActions({ repayment, receiptRef }: ReceiptActionsProps) {
  const { t } = useTranslation();
  const { status, loanId, accountId, installmentCount } = repayment;
  const isMaker = useUserId() === repayment.makerId;
  const loan = useLoan(loanId).data;
  return (
    <ButtonRow>
      {status === "paid" && (
        <ShareReceiptButton fill receiptRef={receiptRef} reference={repayment.reference} />
      )}
      {status === "pending_approval" && isMaker && (
        <CancelRepaymentButton repaymentId={repayment.id} />
      )}
      {loan?.status === "active" && (
        <SaveTransactionButton
          fill
          defaultName={getProductName(loan, t)}
          transaction={{ kind: "loan_repay", payload: { loanId, accountId, installmentCount } }}
        />
      )}
    </ButtonRow>
  );
}
