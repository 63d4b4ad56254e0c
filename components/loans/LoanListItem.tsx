import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { MoneyButton } from "@/components/MoneyButton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Loan } from "@/lib/loans/queries";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { space } from "@/styles/tokens";

import { LoanProgress } from "./LoanProgress";
import { LoanRow } from "./LoanRow";
import { NextInstallment } from "./NextInstallment";

interface LoanListItemProps {
  loan: Loan;
  onOpen: () => void;
  /** Undefined for a user who cannot repay. */
  onRepay: (() => void) | undefined;
}

export function LoanListItem({ loan, onOpen, onRepay }: LoanListItemProps) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const isCompact = useCompactLayout();
  const isActive = loan.status === "active";
  return (
    <>
      <LoanRow loan={loan} onPress={onOpen} />
      <Stack gap="md" style={styles.body}>
        <Row spread accessible>
          <Text variant="secondary" color="textMuted">
            {t(isActive ? "loans.terms.remaining" : "loans.terms.amount")}
          </Text>
          <Text variant="figure" tabular>
            {formatBalance(isActive ? loan.remaining : loan.principal, "TRY")}
          </Text>
        </Row>
        <LoanProgress loan={loan} />
        {isActive && (
          <Row spread>
            <Stack style={[styles.nextInstallment, isCompact && styles.fullWidth]}>
              <NextInstallment loan={loan} />
            </Stack>
            {loan.hasPendingRepayment ? (
              <Badge tone="warning" label={t("loans.repayment.statuses.pending_approval")} />
            ) : (
              onRepay && (
                <MoneyButton label={t("loans.repay")} onPress={onRepay} style={styles.repay} />
              )
            )}
          </Row>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  nextInstallment: { flexGrow: 1, flexBasis: 110 },
  fullWidth: { flexBasis: "100%" },
  repay: { flexShrink: 1 },
});
