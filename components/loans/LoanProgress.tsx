import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Loan } from "@/lib/loans/queries";

const STATUS_TONES = {
  overdue: "negative",
  repaid: "positive",
  withdrawn: "textMuted",
  cancelled: "textMuted",
} as const;

function getDisplayStatus(loan: Loan) {
  if (loan.isOverdue) return "overdue";
  return loan.isWithdrawn ? "withdrawn" : loan.status;
}

export function LoanProgress({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(loan);
  const label = t("loans.progress", { paid: loan.paidInstallmentCount, total: loan.termMonths });
  return (
    <Stack gap="sm">
      <ProgressBar ratio={loan.paidInstallmentCount / loan.termMonths} label={label} />
      <Row spread>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {status !== "active" && (
          <Badge tone={STATUS_TONES[status]} label={t(`loans.statuses.${status}`)} />
        )}
      </Row>
    </Stack>
  );
}
