import { useTranslation } from "react-i18next";

import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Loan } from "@/lib/loans/queries";

/** Shows the total overdue amount, or the next installment if nothing is overdue. */
export function NextInstallment({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  if (loan.nextDue === null || loan.nextAmount === null) return null;
  return (
    <Stack accessible>
      <Text variant="caption" color={loan.isOverdue ? "negative" : "textMuted"}>
        {t(loan.isOverdue ? "loans.arrears" : "loans.nextInstallment", {
          count: loan.overdueInstallmentCount,
          date: formatDate(loan.nextDue, "dayMonth"),
        })}
      </Text>
      <Text variant="section" tabular>
        {formatBalance(loan.isOverdue ? loan.overdueAmount : loan.nextAmount, "TRY")}
      </Text>
    </Stack>
  );
}
