import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AmountHeadline } from "@/components/AmountHeadline";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { CollectionQuestion } from "@/components/loans/CollectionQuestion";
import { LoanListItem } from "@/components/loans/LoanListItem";
import { useFormat } from "@/lib/i18n/useFormat";
import { useLoans } from "@/lib/loans/queries";
import { useCanRepay } from "@/lib/loans/useCanRepay";
import { useCapability } from "@/lib/policies/capabilities";
import { sumAmounts } from "@/utils/money";

export function LoansScreen({ navigation }: ScreenProps<"Loans">) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const query = useLoans();
  const canRepay = useCanRepay();
  const canApply = useCapability("apply_for_financing");
  const openLoans = query.data?.filter((loan) => loan.status === "active") ?? [];
  const closedLoans = query.data?.filter((loan) => loan.status !== "active") ?? [];
  const apply = {
    label: t("loans.list.apply"),
    onPress: () => navigation.navigate("FinancingForm"),
  };

  const total = openLoans.length > 1 && !query.hasMore && (
    <Card>
      <AmountHeadline
        isBalance
        label={t("loans.list.totalRemaining")}
        amount={sumAmounts(openLoans.map((loan) => loan.remaining))}
        currency="TRY"
      />
    </Card>
  );
  const overdueAmounts = openLoans
    .filter((loan) => loan.isOverdue)
    .map((loan) => loan.overdueAmount);
  const header = (
    <>
      {total}
      {overdueAmounts.length > 1 && (
        <Banner
          tone="negative"
          message={t("loans.list.totalOverdue", {
            amount: formatBalance(sumAmounts(overdueAmounts), "TRY"),
          })}
        />
      )}
      <CollectionQuestion loans={openLoans} />
    </>
  );
  return (
    <ListScreen
      query={{ ...query, data: query.data && [...openLoans, ...closedLoans] }}
      header={header}
      getKey={(loan) => loan.id}
      getGroupTitle={(loan) =>
        t(loan.status === "active" ? "loans.list.open" : "loans.list.closed")
      }
      renderItem={(loan) => (
        <LoanListItem
          loan={loan}
          onOpen={() => navigation.navigate("LoanDetail", { loanId: loan.id })}
          onRepay={
            canRepay ? () => navigation.navigate("LoanRepayment", { loanId: loan.id }) : undefined
          }
        />
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t("loans.list.emptyTitle")}
          message={t("loans.list.emptyMessage")}
          action={canApply ? apply : undefined}
        />
      }
    />
  );
}
