import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import { useFormat } from "@/lib/i18n/useFormat";
import type { LoanDetail } from "@/lib/loans/queries";
import { useCanRepay } from "@/lib/loans/useCanRepay";
import { useCapability } from "@/lib/policies/capabilities";

/** Lists an active loan's actions: automatic payment, early payoff and withdrawal. */
export function LoanActions({ loan }: { loan: LoanDetail }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const navigation = useNavigation();
  const canClose = useCanRepay() && !loan.hasPendingRepayment;
  const canChangeCollection = useCapability("accept_financing");
  const accountLabel = useAccountLabel(loan.collectionAccountId ?? "");
  const loanId = loan.id;
  const payoff = { loanId, installmentCount: loan.termMonths - loan.paidInstallmentCount };
  return (
    <ListCard>
      <ListRow
        icon="repeat-outline"
        tone="indigo"
        title={t("loans.collection.title")}
        subtitle={
          loan.collectionStatus === "on"
            ? [t("loans.collection.on"), accountLabel].filter(Boolean).join(" · ")
            : t("loans.collection.off")
        }
        onPress={
          canChangeCollection ? () => navigation.navigate("LoanCollection", { loanId }) : undefined
        }
      />
      <ListRow
        icon="flash-outline"
        tone="positive"
        title={t("loans.early.payoff")}
        subtitle={t("loans.early.priceToday", { amount: formatBalance(loan.payoffAmount, "TRY") })}
        onPress={canClose ? () => navigation.navigate("LoanRepayment", payoff) : undefined}
      />
      {canClose && loan.withdrawalDeadline && (
        <ListRow
          icon="arrow-undo-outline"
          tone="orange"
          title={t("loans.early.withdraw")}
          subtitle={t("loans.early.withdrawHint", { date: formatDate(loan.withdrawalDeadline) })}
          onPress={() => navigation.navigate("LoanRepayment", { ...payoff, isWithdrawal: true })}
        />
      )}
    </ListCard>
  );
}
