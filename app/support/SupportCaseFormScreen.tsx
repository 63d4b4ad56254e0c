import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { QueryView } from "@/components/QueryView";
import { SelectField } from "@/components/SelectField";
import { SkeletonList } from "@/components/Skeleton";
import { CaseTransactionCard } from "@/components/support/CaseTransactionCard";
import { MessageFormScreen } from "@/components/support/MessageFormScreen";
import { useAccount } from "@/lib/accounts/useAccount";
import { getData } from "@/lib/api/client";
import { useApiQuery, usePrimeQuery } from "@/lib/api/useApiQuery";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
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
  return (
    <MessageFormScreen
      action={action}
      context={line && <ChosenLine {...line} />}
      placeholder={t(`support.form.placeholders.${topic}`)}
    >
      <SelectField
        label={t("support.form.topic")}
        options={(line ? TRANSACTION_TOPICS : TOPICS).map((value) => ({
          value,
          title: t(`support.topics.${value}`),
        }))}
        value={topic}
        onChange={setTopic}
      />
    </MessageFormScreen>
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
