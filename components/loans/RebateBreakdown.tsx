import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DetailList } from "@/components/DetailList";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Repayment } from "@/lib/loans/queries";
import { space } from "@/styles/tokens";
import { Decimal, sumAmounts } from "@/utils/money";

/** Shows how the early payment rebate is calculated, or nothing if there is no rebate. */
export function RebateBreakdown({ repayment }: { repayment: Repayment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { amount, rebate, dueAmount, elapsedDayCount: elapsed, periodDayCount: total } = repayment;
  if (total === 0 || new Decimal(rebate).isZero()) return null;
  return (
    <Stack gap="sm">
      <DetailList
        title={t("loans.early.working")}
        details={[
          {
            label: t("loans.early.scheduled"),
            value: formatMoney(sumAmounts([amount, rebate]), "TRY"),
          },
          {
            label: t("loans.early.due"),
            value: !new Decimal(dueAmount).isZero() && formatMoney(dueAmount, "TRY"),
          },
          { label: t("loans.early.elapsed"), value: t("loans.early.days", { elapsed, total }) },
          {
            label: t("loans.early.rebate"),
            value: formatMoney(`-${rebate}`, "TRY"),
            color: "positive",
          },
        ]}
      />
      <Text variant="caption" color="textMuted" style={styles.rule}>
        {t(
          repayment.kind === "installments"
            ? "loans.early.prepaymentRule"
            : "loans.early.payoffRule",
        )}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ rule: { paddingHorizontal: space.xs } });
