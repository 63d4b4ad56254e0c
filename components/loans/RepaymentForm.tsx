import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner } from "@/components/Banner";
import { Card, Divider } from "@/components/Card";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import type { Account } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import type { LoanDetail } from "@/lib/loans/queries";
import type { RepaymentRequest } from "@/lib/loans/useRepaymentDraft";
import { Decimal, sumAmounts } from "@/utils/money";

import { InstallmentStepper } from "./InstallmentStepper";
import { LoanRow } from "./LoanRow";
import { ScheduleList } from "./ScheduleList";

interface RepaymentFormProps {
  loan: LoanDetail;
  /** Must not be empty. */
  accounts: Account[];
  prefill: Partial<RepaymentRequest>;
  queries: Query<unknown>[];
}

export function RepaymentForm({ loan, accounts, prefill, queries }: RepaymentFormProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const [accountId, setAccountId] = useState(prefill.accountId);
  const [chosenCount, setChosenCount] = useState(
    prefill.installmentCount ?? Math.max(loan.overdueInstallmentCount, 1),
  );

  const { isWithdrawal } = prefill;
  const account = accounts.find(({ id }) => id === accountId) ?? accounts[0]!;
  const unpaidInstallments = loan.schedule.slice(loan.paidInstallmentCount);
  const installments = unpaidInstallments.slice(0, chosenCount);
  const isClosing = installments.length === unpaidInstallments.length;
  const prices = installments.map((row) => row.amountToday ?? row.amount);
  const total = isClosing ? loan.payoffAmount : sumAmounts(prices);
  const rebate = new Decimal(sumAmounts(installments.map(({ amount }) => amount))).minus(total);
  const shortfall = new Decimal(total).minus(account.available);
  const hasShortfall = shortfall.greaterThan(0);
  const request = {
    loanId: loan.id,
    accountId: account.id,
    installmentCount: installments.length,
    isWithdrawal,
  };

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
        <AmountHeadline
          label={t("loans.repayment.total")}
          amount={total}
          currency="TRY"
          caption={isClosing ? t("loans.early.closes") : undefined}
        />
        {rebate.greaterThan(0) && (
          <Banner
            tone="positive"
            icon="pricetag-outline"
            message={t("loans.early.saving", { amount: formatMoney(rebate.toFixed(2), "TRY") })}
          />
        )}
        <Divider />
        {isWithdrawal ? (
          <Text variant="secondary">{t("loans.early.withdrawal")}</Text>
        ) : (
          <InstallmentStepper
            count={installments.length}
            maxCount={unpaidInstallments.length}
            onChange={setChosenCount}
          />
        )}
        {hasShortfall && (
          <Banner
            tone="negative"
            message={t("common.errors.insufficient_funds", {
              shortfall: formatMoney(shortfall.toFixed(2), "TRY"),
            })}
          />
        )}
      </Card>
      {!isWithdrawal && <ScheduleList schedule={installments} showsPriceToday={!isClosing} />}
    </Screen>
  );
}
