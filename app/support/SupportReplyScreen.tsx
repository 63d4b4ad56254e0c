import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { MessageBubble } from "@/components/support/MessageBubble";
import { MessageField } from "@/components/support/MessageField";
import { getData } from "@/lib/api/client";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useApi } from "@/lib/services";

export function SupportReplyScreen({ navigation, route }: ScreenProps<"SupportReply">) {
  const { t } = useTranslation();
  const api = useApi();
  const { caseId } = route.params;
  const path = { id: caseId };
  const lastMessage = useApiQuery("/support-cases/{id}", { path }).data?.messages.at(-1);
  const { control, handleSubmit } = useForm({ mode: "onTouched", defaultValues: { message: "" } });
  const action = useMoneyAction({
    subject: { resultScreen: { name: "SupportCase", params: { caseId } } },
    send: (header, body: { message: string }) =>
      getData(api.POST("/support-cases/{id}/messages", { params: { header, path }, body })),
    onSuccess: () => navigation.popTo("SupportCase", { caseId }),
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
      {lastMessage && <MessageBubble {...lastMessage} />}
      <Card>
        <MessageField control={control} label={t("support.form.message")} />
      </Card>
      <FormDiscardGuard control={control} />
    </Screen>
  );
}
