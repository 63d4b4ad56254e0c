import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { CardFace } from "@/components/cards/CardFace";
import { CardView } from "@/components/cards/CardView";
import {
  buildVirtualCardBody,
  VirtualCardFields,
  type VirtualCardValues,
} from "@/components/cards/VirtualCardFields";
import { useAction } from "@/lib/api/useAction";
import { finishCardFlow } from "@/lib/cards/flows";
import { useCards } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";

export function VirtualCardSettingsScreen({ route }: ScreenProps<"VirtualCardSettings">) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const api = useApi();
  const { cardId } = route.params;
  const cards = useCards();
  const virtual = cards.data?.find(({ id }) => id === cardId)?.virtual;
  const { control, handleSubmit } = useForm({
    mode: "onTouched",
    defaultValues: {
      name: virtual?.name ?? "",
      monthlyLimit: virtual ? formatNumber(virtual.monthlyLimit) : "",
    },
  });
  const saving = useAction(async (values: VirtualCardValues) => {
    await api.PUT("/cards/{id}/virtual-settings", {
      params: { path: { id: cardId } },
      body: buildVirtualCardBody(values, language),
    });
    finishCardFlow(t("cards.virtual.saved"), cardId);
  });

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <MoneyButton
        label={t("cards.virtual.save")}
        isLoading={saving.isRunning}
        onPress={handleSubmit((values) => saving.run(values))}
      />
    </>
  );
  return (
    <Screen queries={[cards]} footer={footer}>
      <CardView cards={cards} cardId={cardId}>
        {(card) => <CardFace card={card} />}
      </CardView>
      <VirtualCardFields control={control} />
    </Screen>
  );
}
