import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { Banner } from "@/components/Banner";
import { Card, Divider } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { AmountHeadline } from "@/components/loans/AmountHeadline";
import { InstallmentStepper } from "@/components/loans/InstallmentStepper";
import { LoanRow } from "@/components/loans/LoanRow";
import { ScheduleList } from "@/components/loans/ScheduleList";
import type { Account } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { sumAmounts } from "@/lib/loans/amounts";
import { type LoanDetail, useLoan } from "@/lib/loans/queries";
import { useRepaymentAccounts } from "@/lib/loans/useRepaymentAccounts";
import { Decimal } from "@/utils/money";

export function LoanRepaymentScreen({
  navigation,
  route: { params },
}: ScreenProps<"LoanRepayment">) {
  const { t } = useTranslation();
  const { loanId } = params;
  const loanQuery = useLoan(loanId);
  const accounts = useRepaymentAccounts();
  const [accountId, setAccountId] = useState(params.accountId);
  const [chosenCount, setChosenCount] = useState(params.installmentCount ?? 1);

  const loan = loanQuery.data;
  const account = accounts.data?.find(({ id }) => id === accountId) ?? accounts.data?.[0];
  const isPayable = loan?.status === "active" && !loan.hasPendingRepayment;
  const unpaidCount = loan ? loan.termMonths - loan.paidInstallmentCount : 0;
  const installmentCount = Math.min(chosenCount, unpaidCount);

  function renderForm(loan: LoanDetail, sources: Account[]) {
    if (!isPayable) {
      const errorCode = loan.hasPendingRepayment ? "repayment_awaiting_approval" : "loan_closed";
      return (
        <EmptyState
          icon={loan.hasPendingRepayment ? "hourglass-outline" : "checkmark"}
          title={t(`loans.errors.${errorCode}`)}
          action={{
            label: t("financing.detail.showLoan"),
            onPress: () => navigation.popTo("LoanDetail", { loanId }),
          }}
        />
      );
    }
    if (!account) {
      return (
        <EmptyState
          icon="wallet-outline"
          title={t("loans.repayment.noAccountTitle")}
          message={t("common.accessDenied.message")}
        />
      );
    }
    const installments = loan.schedule.slice(loan.paidInstallmentCount).slice(0, installmentCount);
    const total = sumAmounts(installments.map(({ amount }) => amount));
    return (
      <>
        <Card flush>
          <LoanRow loan={loan} />
        </Card>
        <AccountPicker
          label={t("loans.repayment.account")}
          accounts={sources}
          accountId={account.id}
          onChange={setAccountId}
        />
        <Card>
          <AmountHeadline label={t("loans.repayment.total")} amount={total} currency="TRY" />
          <ShortfallBanner amount={total} account={account} />
          <Divider />
          <InstallmentStepper
            count={installmentCount}
            maxCount={unpaidCount}
            onChange={setChosenCount}
          />
        </Card>
        <ScheduleList schedule={installments} />
      </>
    );
  }

  const footer = isPayable && account && (
    <MoneyButton
      label={t("common.continue")}
      onPress={() =>
        navigation.navigate("RepaymentReview", { loanId, accountId: account.id, installmentCount })
      }
    />
  );
  return (
    <Screen queries={[loanQuery, accounts]} footer={footer}>
      <QueryView query={loanQuery}>
        {(loan) => <QueryView query={accounts}>{(sources) => renderForm(loan, sources)}</QueryView>}
      </QueryView>
    </Screen>
  );
}

function ShortfallBanner({ amount, account }: { amount: string; account: Account }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const difference = new Decimal(amount).minus(account.available);
  if (difference.lessThanOrEqualTo(0)) return null;
  const shortfall = formatMoney(difference.toFixed(2), "TRY");
  return <Banner tone="negative" message={t("common.errors.insufficient_funds", { shortfall })} />;
}
