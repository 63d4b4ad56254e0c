import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/QueryView";
import { FieldFrame } from "@/components/TextField";
import { CardActionScreen } from "@/components/cards/CardActionScreen";
import { CardPicker } from "@/components/cards/CardPicker";
import {
  buildVirtualCardBody,
  VirtualCardFields,
  type VirtualCardValues,
} from "@/components/cards/VirtualCardFields";
import { getData } from "@/lib/api/client";
import { listPrimaryCards, getSelectedCard } from "@/lib/cards/cardSelection";
import { finishCardFlow } from "@/lib/cards/flows";
import { useCards } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useApi } from "@/lib/services";

export function NewVirtualCardScreen() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const api = useApi();
  const cards = useCards();
  const [chosenId, setChosenId] = useState<string>();
  const primaryCards = listPrimaryCards(cards.data);
  const primary = getSelectedCard(primaryCards, chosenId);
  const { control, handleSubmit } = useForm({
    mode: "onTouched",
    defaultValues: { name: "", monthlyLimit: "" },
  });
  const action = useMoneyAction({
    subject: { resultScreen: { name: "Cards", idParameter: "cardId" } },
    send: (header, { id, ...values }: VirtualCardValues & { id: string }) =>
      getData(
        api.POST("/cards/{id}/virtual-cards", {
          params: { header, path: { id } },
          body: buildVirtualCardBody(values, language),
        }),
      ),
    onSuccess: (card) => finishCardFlow(t("cards.virtual.created"), card.id),
  });

  const button = {
    label: t("cards.virtual.create"),
    disabled: !primary,
    onPress: handleSubmit((values) => primary && action.submit({ ...values, id: primary.id })),
  };
  return (
    <CardActionScreen action={action} button={button} queries={[cards]}>
      <QueryView query={cards}>
        {() => (
          <FieldFrame label={t("cards.virtual.primary")}>
            <CardPicker
              label={t("cards.virtual.primary")}
              cards={primaryCards}
              cardId={primary?.id}
              onChange={setChosenId}
            />
          </FieldFrame>
        )}
      </QueryView>
      <VirtualCardFields control={control} />
    </CardActionScreen>
  );
}
