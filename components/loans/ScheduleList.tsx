import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListCard } from "@/components/Card";
import { useIsInitialRender } from "@/components/Deferred";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { createStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

/** A schedule row. Only a loan's rows have `dueDate` and `status`; an estimate's rows do not. */
type Installment = Schemas["ScheduleRowResponse"] & Partial<Schemas["LoanInstallmentResponse"]>;

/** The number of rows in the first render, which is enough to fill the viewport. */
const INITIAL_ROW_COUNT = 4;
const PARTS = ["principal", "profit", "kkdf", "bsmv", "remaining"] as const;
const STATUS_COLORS = { paid: "positive", overdue: "negative", cancelled: "textMuted" } as const;

interface ScheduleListProps {
  schedule: Installment[];
  /** Also shows each installment's price if it is paid today. */
  showsPriceToday?: boolean;
}

export function ScheduleList({ schedule, showsPriceToday }: ScheduleListProps) {
  const installments = useIsInitialRender() ? schedule.slice(0, INITIAL_ROW_COUNT) : schedule;
  return (
    <ListCard>
      {installments.map((installment) => (
        <InstallmentRow
          key={installment.number}
          installment={installment}
          priceToday={showsPriceToday ? installment.amountToday : null}
        />
      ))}
    </ListCard>
  );
}

interface InstallmentRowProps {
  installment: Installment;
  priceToday: string | null | undefined;
}

/** Pressing the row expands the installment's principal, profit and taxes. */
function InstallmentRow({ installment, priceToday }: InstallmentRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { number, dueDate, status = "upcoming" } = installment;
  const statusText =
    status === "upcoming" ? undefined : (
      <Text variant="captionStrong" color={STATUS_COLORS[status]}>
        {t(`loans.installmentStatuses.${status}`)}
      </Text>
    );
  const discountText = priceToday && priceToday !== installment.amount && (
    <Text variant="captionStrong" color="positive" tabular>
      {t("loans.early.priceToday", { amount: formatMoney(priceToday, "TRY") })}
    </Text>
  );

  return (
    <View>
      <ListRow
        title={t("loans.installmentNumber", { number })}
        subtitle={dueDate && formatDate(dueDate)}
        value={formatMoney(installment.amount, "TRY")}
        valueColor={status === "paid" || status === "cancelled" ? "textMuted" : "text"}
        valueCaption={discountText || statusText}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Stack gap="sm" style={styles.parts}>
          {PARTS.map((part) => (
            <Row key={part} spread accessible>
              <Text variant="caption" color="textMuted">
                {t(`loans.terms.${part}`)}
              </Text>
              <Text variant="captionStrong" tabular>
                {formatMoney(installment[part], "TRY")}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  parts: { paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.fill },
}));
