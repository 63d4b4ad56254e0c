import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AmountHeadline } from "@/components/AmountHeadline";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Card, ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { Row, Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCapability } from "@/lib/policies/capabilities";
import { Decimal } from "@/utils/money";

import { StatementStatusBadge } from "./StatementStatusBadge";

interface AmountDueCardProps {
  cardId: string;
  billing: Schemas["CardBillingResponse"];
}

/** Shows the unpaid amount and the due date of a credit card's latest statement. */
export function AmountDueCard({ cardId, billing }: AmountDueCardProps) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const navigation = useNavigation();
  const canPay = useCapability("pay");
  const { latestStatement: statement, automaticPayment } = billing;

  if (!statement || statement.status === "paid") {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="checkmark-circle-outline" tone="positive" />}
          title={t("cards.statements.nothingDue")}
          subtitle={t("cards.statements.nextCutOff", {
            date: formatDate(billing.nextCutOffDate, "longDate"),
          })}
        />
      </ListCard>
    );
  }

  const isOverdue = statement.status === "overdue";
  const requiredAmount = isOverdue ? statement.overdueAmount : statement.remainingMinimum;
  return (
    <Card>
      <Stack gap="sm">
        <Row spread>
          <Text variant="section" role="heading">
            {t("cards.statements.dueOn", { date: formatDate(statement.dueDate, "dayMonth") })}
          </Text>
          <StatementStatusBadge status={statement.status} />
        </Row>
        <AmountHeadline
          label={t("cards.statements.remainingDue")}
          amount={statement.remainingDue}
          currency="TRY"
          isBalance
          caption={
            automaticPayment && statement.status === "unpaid"
              ? t(`cards.statements.automaticNote.${automaticPayment.mode}`)
              : undefined
          }
        />
        {!new Decimal(requiredAmount).isZero() && (
          <SummaryLine
            label={t(isOverdue ? "cards.statements.overdue" : "cards.statements.minimum")}
            value={formatBalance(requiredAmount, "TRY")}
          />
        )}
      </Stack>
      <ButtonRow>
        <Button
          fill
          variant="secondary"
          label={t("cards.statements.view")}
          onPress={() => navigation.navigate("CardStatement", { statementId: statement.id })}
        />
        {canPay && (
          <MoneyButton
            fill
            label={t("cards.statements.pay")}
            onPress={() => navigation.navigate("CardPayment", { cardId })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
