import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { RepaymentForm } from "@/components/loans/RepaymentForm";
import { useLiraAccounts } from "@/lib/accounts/useLiraAccounts";
import { type LoanDetail, useLoan } from "@/lib/loans/queries";

export function LoanRepaymentScreen({ navigation, route }: ScreenProps<"LoanRepayment">) {
  const { t } = useTranslation();
  const { loanId, ...prefill } = route.params;
  const loanQuery = useLoan(loanId);
  const accountsQuery = useLiraAccounts();
  const queries = [loanQuery, accountsQuery];
  const loan = loanQuery.data;
  const accounts = accountsQuery.data ?? [];

  if (loan && isPayable(loan) && accounts.length > 0) {
    return <RepaymentForm loan={loan} accounts={accounts} prefill={prefill} queries={queries} />;
  }

  const showLoan = {
    label: t("financing.detail.showLoan"),
    onPress: () => navigation.popTo("LoanDetail", { loanId }),
  };
  return (
    <Screen queries={queries}>
      <QueryView query={loanQuery}>
        {(loadedLoan) => (
          <QueryView query={accountsQuery}>
            {() => (
              <EmptyState
                icon={loadedLoan.hasPendingRepayment ? "hourglass-outline" : "alert-circle-outline"}
                title={t("loans.repayment.refusedTitle")}
                message={t(getUnavailableMessageKey(loadedLoan))}
                action={showLoan}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function isPayable(loan: LoanDetail): boolean {
  return loan.status === "active" && !loan.hasPendingRepayment;
}

function getUnavailableMessageKey(loan: LoanDetail) {
  if (loan.hasPendingRepayment) return "loans.errors.repayment_awaiting_approval";
  return isPayable(loan) ? "loans.repayment.noAccount" : "loans.errors.loan_closed";
}
