import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AmountHeadline } from "@/components/AmountHeadline";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Card, ListCard } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { Text } from "@/components/Text";
import { StatementStatusBadge } from "@/components/cards/StatementStatusBadge";
import { APPEARANCES, getTransactionTile } from "@/components/cards/transactionAppearance";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { formatOriginalAmount, getInstallmentLabel, getTransactionTitle } from "@/lib/cards/names";
import { type CardStatement, listStatementDetails } from "@/lib/cards/statementDetails";
import { buildCardStatementHtml } from "@/lib/cards/statementHtml";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCapability } from "@/lib/policies/capabilities";
import { useDevice } from "@/lib/services";
import { sharePdf } from "@/lib/sharing";
import { Decimal } from "@/utils/money";

export function CardStatementScreen({ navigation, route }: ScreenProps<"CardStatement">) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const device = useDevice();
  const canPay = useCapability("pay");
  const query = useApiQuery("/card-statements/{id}", { path: { id: route.params.statementId } });
  const statement = query.data;
  const sharing = useAction(
    (shared: CardStatement) => {
      const name = [t("cards.statements.fileName"), shared.lastFourDigits, shared.cutOffDate];
      return sharePdf(device, name.join("_"), buildCardStatementHtml(shared, t, language));
    },
    { changesData: false },
  );

  const footer = statement && (
    <>
      <ErrorBanner error={sharing.error} />
      <ButtonRow>
        <Button
          fill
          variant="secondary"
          icon="share-outline"
          label={t("cards.statements.sharePdf")}
          isLoading={sharing.isRunning}
          onPress={() => sharing.run(statement)}
        />
        {canPay && statement.status !== "paid" && statement.status !== "carried_over" && (
          <MoneyButton
            fill
            label={t("cards.statements.pay")}
            onPress={() => navigation.navigate("CardPayment", { cardId: statement.cardId })}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>{(data) => <StatementContent statement={data} />}</QueryView>
    </Screen>
  );
}

function StatementContent({ statement }: { statement: CardStatement }) {
  const { t } = useTranslation();
  const { language, formatBalance, formatDate } = useFormat();
  const formatAmount = (amount: string) => formatBalance(amount, "TRY");
  const { summary, terms } = listStatementDetails(statement, t, language, formatAmount);
  return (
    <>
      <Card>
        <Stack gap="sm">
          <Row spread>
            <Text variant="section" role="heading">
              {formatDate(statement.cutOffDate, "monthYear")}
            </Text>
            <StatementStatusBadge status={statement.status} />
          </Row>
          <AmountHeadline
            label={t("cards.statements.totalDue")}
            amount={statement.totalDue}
            currency="TRY"
            isBalance
            caption={t("cards.statements.dueOn", {
              date: formatDate(statement.dueDate, "longDate"),
            })}
          />
          <SummaryLine
            label={t("cards.statements.minimum")}
            value={formatAmount(statement.minimumPayment)}
          />
          {!new Decimal(statement.paidAmount).isZero() && (
            <SummaryLine
              label={t("cards.statements.paid")}
              value={formatAmount(statement.paidAmount)}
            />
          )}
        </Stack>
      </Card>
      {statement.lines.length > 0 && (
        <ListCard title={t("cards.statements.lines")}>
          {statement.lines.map((line, index) => (
            <ListRow
              key={index}
              leading={<IconTile {...getTransactionTile(line)} />}
              title={getTransactionTitle(line, t)}
              subtitle={[formatDate(line.date, "dayMonth"), getInstallmentLabel(line, t)]
                .filter(Boolean)
                .join(" · ")}
              value={formatAmount(line.amount)}
              valueColor={APPEARANCES[line.kind].color}
              valueCaption={formatOriginalAmount(line, language)}
            />
          ))}
        </ListCard>
      )}
      <DetailList title={t("cards.statements.summary")} details={summary} />
      <DetailList details={terms} />
    </>
  );
}
