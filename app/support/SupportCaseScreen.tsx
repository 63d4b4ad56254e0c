import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { CallBankRow } from "@/components/support/CallBankRow";
import { CaseBadge } from "@/components/support/CaseRow";
import { CaseTransactionCard } from "@/components/support/CaseTransactionCard";
import { MessageBubble } from "@/components/support/MessageBubble";
import { getServerTime } from "@/lib/api/serverClock";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import type { SupportCase } from "@/lib/support/cases";

export function SupportCaseScreen({ navigation, route }: ScreenProps<"SupportCase">) {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const query = useApiQuery("/support-cases/{id}", { path: { id: caseId } });
  const footer = query.data && (
    <Button
      variant="secondary"
      icon="create-outline"
      label={t("support.detail.reply")}
      onPress={() => navigation.navigate("SupportReply", { caseId })}
    />
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>{(data) => <CaseDetails supportCase={data} />}</QueryView>
    </Screen>
  );
}

function CaseDetails({ supportCase }: { supportCase: SupportCase }) {
  const { t } = useTranslation();
  const { topic, reference, status, dueAt, transaction, messages } = supportCase;
  return (
    <>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {t(`support.topics.${topic}`)}
        </Text>
        <Row spread>
          <Text variant="caption" color="textMuted" selectable>
            {t("support.detail.reference", { reference })}
          </Text>
          <CaseBadge supportCase={supportCase} />
        </Row>
      </Stack>
      {transaction && <CaseTransactionCard {...transaction} />}
      {messages.map((message) => (
        <MessageBubble key={message.id} {...message} />
      ))}
      {status === "open" && <DeadlineBanner dueAt={dueAt} />}
      {status === "open" && topic === "fraud" && (
        <ListCard>
          <CallBankRow title={t("support.detail.urgent")} />
        </ListCard>
      )}
    </>
  );
}

function DeadlineBanner({ dueAt }: { dueAt: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return Date.parse(dueAt) < getServerTime() ? (
    <Banner tone="warning" icon="time-outline" message={t("support.detail.overdue")} />
  ) : (
    <Banner
      icon="time-outline"
      message={t("support.detail.deadline", { time: formatDate(dueAt, "dateTime") })}
    />
  );
}
