import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner } from "@/components/Banner";
import { Card, Divider } from "@/components/Card";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import type { Account } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import type { LoanDetail } from "@/lib/loans/queries";
import { Decimal, sumAmounts } from "@/utils/money";

import { InstallmentStepper } from "./InstallmentStepper";
import { LoanRow } from "./LoanRow";
import { ScheduleList } from "./ScheduleList";

interface RepaymentFormProps {
  loan: LoanDetail;
  /** At least one. */
  accounts: Account[];
  prefill: { accountId?: string; installmentCount?: number };
  queries: Query<unknown>[];
}

export function RepaymentForm({ loan, accounts, prefill, queries }: RepaymentFormProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const [accountId, setAccountId] = useState(prefill.accountId);
  const [chosenCount, setChosenCount] = useState(prefill.installmentCount ?? 1);

  const account = accounts.find(({ id }) => id === accountId) ?? accounts[0]!;
  const unpaidInstallments = loan.schedule.slice(loan.paidInstallmentCount);
  const installments = unpaidInstallments.slice(0, chosenCount);
  const total = sumAmounts(installments.map(({ amount }) => amount));
  const shortfall = new Decimal(total).minus(account.available);
  const hasShortfall = shortfall.greaterThan(0);
  const request = { loanId: loan.id, accountId: account.id, installmentCount: installments.length };

  const footer = (
    <MoneyButton
      label={t("common.continue")}
      disabled={hasShortfall}
      onPress={() => navigation.navigate("RepaymentReview", request)}
    />
  );
  return (
    <Screen queries={queries} footer={footer}>
      <Card flush>
        <LoanRow loan={loan} />
      </Card>
      <AccountPicker
        label={t("loans.repayment.account")}
        accounts={accounts}
        accountId={account.id}
        onChange={setAccountId}
      />
      <Card>
        <AmountHeadline label={t("loans.repayment.total")} amount={total} currency="TRY" />
        <Divider />
        <InstallmentStepper
          count={installments.length}
          maxCount={unpaidInstallments.length}
          onChange={setChosenCount}
        />
        {hasShortfall && (
          <Banner
            tone="negative"
            message={t("common.errors.insufficient_funds", {
              shortfall: formatMoney(shortfall.toFixed(2), "TRY"),
            })}
          />
        )}
      </Card>
      <ScheduleList schedule={installments} />
    </Screen>
  );
}
