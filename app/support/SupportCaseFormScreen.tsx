import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { SkeletonList } from "@/components/Skeleton";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { CaseTransactionCard } from "@/components/support/CaseTransactionCard";
import { MessageField } from "@/components/support/MessageField";
import { useAccount } from "@/lib/accounts/useAccount";
import { getData } from "@/lib/api/client";
import { useApiQuery, usePrimeQuery } from "@/lib/api/useApiQuery";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import type { LineReference, NewCaseTopic } from "@/lib/support/cases";

const TRANSACTION_TOPICS: NewCaseTopic[] = ["fraud", "transaction"];
const TOPICS: NewCaseTopic[] = [...TRANSACTION_TOPICS, "complaint", "question"];

export function SupportCaseFormScreen({ route }: ScreenProps<"SupportCaseForm">) {
  const { t } = useTranslation();
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const line = route.params?.line;
  const [topic, setTopic] = useState(route.params?.topic ?? (line ? "transaction" : "question"));
  const { control, handleSubmit } = useForm({ mode: "onTouched", defaultValues: { message: "" } });
  const action = useMoneyAction({
    subject: { resultScreen: { name: "SupportCase", idParameter: "caseId" } },
    send: (header, { message }: { message: string }) => {
      const body = { topic, message, transaction: line };
      return getData(api.POST("/support-cases", { params: { header }, body }));
    },
    onSuccess: (supportCase) => {
      primeQuery("/support-cases/{id}", { path: { id: supportCase.id } }, supportCase);
      showResult({ name: "SupportCase", params: { caseId: supportCase.id } });
    },
  });
  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;

  const footer = (
    <>
      <ErrorBanner error={action.error} />
      <MoneyButton
        label={t("support.form.send")}
        isLoading={action.status === "submitting"}
        onPress={handleSubmit(action.submit)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      {line && <ChosenLine {...line} />}
      <Card>
        <SelectField
          label={t("support.form.topic")}
          options={(line ? TRANSACTION_TOPICS : TOPICS).map((value) => ({
            value,
            title: t(`support.topics.${value}`),
          }))}
          value={topic}
          onChange={setTopic}
        />
        <MessageField
          control={control}
          label={t("support.form.message")}
          placeholder={t(`support.form.placeholders.${topic}`)}
        />
      </Card>
      <FormDiscardGuard control={control} />
    </Screen>
  );
}

function ChosenLine({ accountId, lineId }: LineReference) {
  const account = useAccount(accountId);
  const line = useApiQuery("/accounts/{id}/statements/{lineId}", {
    path: { id: accountId, lineId },
  });
  return (
    <QueryView isInline query={line} skeleton={<SkeletonList rowCount={1} />}>
      {(data) => account.data && <CaseTransactionCard {...data} currency={account.data.currency} />}
    </QueryView>
  );
}
