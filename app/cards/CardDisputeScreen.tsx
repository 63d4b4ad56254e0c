import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Card, ListCard } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { QueryView } from "@/components/QueryView";
import { SkeletonList } from "@/components/Skeleton";
import { CardActionScreen } from "@/components/cards/CardActionScreen";
import { CardTransactionRow } from "@/components/cards/CardTransactionRow";
import { MessageField } from "@/components/support/MessageField";
import { getData } from "@/lib/api/client";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult } from "@/lib/navigation";
import { useApi } from "@/lib/services";

export function CardDisputeScreen({ route }: ScreenProps<"CardDispute">) {
  const { t } = useTranslation();
  const api = useApi();
  const path = { id: route.params.transactionId };
  const purchase = useApiQuery("/card-transactions/{id}", { path });
  const { control, handleSubmit } = useForm({ mode: "onTouched", defaultValues: { message: "" } });
  const action = useMoneyAction({
    subject: { resultScreen: { name: "SupportCase", idParameter: "caseId" } },
    send: (header, body: { message: string }) =>
      getData(api.POST("/card-transactions/{id}/dispute", { params: { header, path }, body })),
    onSuccess: ({ id }) => showResult({ name: "SupportCase", params: { caseId: id } }),
  });

  const button = { label: t("cards.dispute.confirm"), onPress: handleSubmit(action.submit) };
  return (
    <CardActionScreen action={action} button={button} queries={[purchase]}>
      <QueryView isInline query={purchase} skeleton={<SkeletonList rowCount={1} />}>
        {(item) => (
          <ListCard>
            <CardTransactionRow item={item} dateStyle="dayMonth" />
          </ListCard>
        )}
      </QueryView>
      <Card>
        <MessageField
          control={control}
          label={t("cards.dispute.message")}
          placeholder={t("cards.dispute.placeholder")}
        />
      </Card>
      <Banner message={t("cards.dispute.note")} />
      <FormDiscardGuard control={control} />
    </CardActionScreen>
  );
}
