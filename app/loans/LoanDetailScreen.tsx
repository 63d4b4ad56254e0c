import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SkeletonList } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { CollectionQuestion } from "@/components/loans/CollectionQuestion";
import { LoanActions } from "@/components/loans/LoanActions";
import { LoanProgress } from "@/components/loans/LoanProgress";
import { LoanTerms } from "@/components/loans/LoanTerms";
import { NextInstallment } from "@/components/loans/NextInstallment";
import { RepaymentHistory } from "@/components/loans/RepaymentHistory";
import { ScheduleList } from "@/components/loans/ScheduleList";
import { getProductName } from "@/lib/loans/names";
import { useLoan, useRepayments } from "@/lib/loans/queries";
import { useCanRepay } from "@/lib/loans/useCanRepay";

const SECTIONS = ["installments", "repayments", "terms"] as const;

export function LoanDetailScreen({ navigation, route }: ScreenProps<"LoanDetail">) {
  const { t } = useTranslation();
  const { loanId } = route.params;
  const query = useLoan(loanId);
  const repayments = useRepayments(loanId);
  const canRepay = useCanRepay();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("installments");

  const openRepayment = (repaymentId: string) =>
    navigation.navigate("RepaymentDetail", { repaymentId });
  // Undefined if the pending repayment is from an account that this user cannot see.
  const pendingRepayment = repayments.data?.find(({ status }) => status === "pending_approval");
  const showPending = pendingRepayment && {
    label: t("loans.detail.showPending"),
    onPress: () => openRepayment(pendingRepayment.id),
  };

  const footer = canRepay && query.data?.status === "active" && (
    <MoneyButton
      label={t("loans.repay")}
      disabled={query.data.hasPendingRepayment}
      onPress={() => navigation.navigate("LoanRepayment", { loanId })}
    />
  );
  return (
    <Screen queries={[query, repayments]} footer={footer}>
      <QueryView
        query={query}
        skeleton={
          <>
            <AmountCardSkeleton />
            <SkeletonList rowCount={5} />
          </>
        }
      >
        {(loan) => (
          <>
            <Card>
              <AmountHeadline
                isBalance
                label={t("loans.terms.remaining")}
                amount={loan.remaining}
                currency="TRY"
                caption={`${getProductName(loan, t)} · ${loan.sellerName}`}
              />
              <LoanProgress loan={loan} />
              <NextInstallment loan={loan} />
            </Card>
            {loan.hasPendingRepayment && (
              <Banner tone="warning" message={t("loans.detail.pending")} action={showPending} />
            )}
            {loan.status === "cancelled" && <Banner message={t("loans.detail.cancelled")} />}
            {loan.isOverdue && <Banner tone="warning" message={t("loans.detail.noLateFee")} />}
            <CollectionQuestion loans={[loan]} />
            {loan.status === "active" && <LoanActions loan={loan} />}
            {loan.status === "repaid" && (
              <Card flush>
                <ListRow
                  icon="ribbon-outline"
                  title={t("loans.documents.closureLetter")}
                  onPress={() => navigation.navigate("ClosureLetter", { loanId })}
                />
              </Card>
            )}
            <SegmentedControl
              options={SECTIONS.map((value) => ({ value, label: t(`loans.detail.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            {section === "installments" && loan.paidInstallmentCount > 0 && (
              <Text variant="caption" color="textMuted">
                {t("loans.detail.agreedAmounts")}
              </Text>
            )}
            {section === "installments" && <ScheduleList schedule={loan.schedule} />}
            {section === "repayments" && (
              <RepaymentHistory query={repayments} onOpen={openRepayment} />
            )}
            {section === "terms" && <LoanTerms loan={loan} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
