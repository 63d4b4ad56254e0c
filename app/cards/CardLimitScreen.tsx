import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { Card, ListCard } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { CurrentLimit } from "@/components/cards/CurrentLimit";
import { useAction } from "@/lib/api/useAction";
import { finishCardFlow } from "@/lib/cards/flows";
import { useServerFieldError } from "@/lib/cards/useServerFieldError";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";

export function CardLimitScreen({ navigation, route }: ScreenProps<"CardLimit">) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const api = useApi();
  const { cardId } = route.params;
  const { control, handleSubmit, setError } = useForm({
    mode: "onTouched",
    defaultValues: { limit: "" },
  });
  const lowering = useAction(async (values: { limit: string }) => {
    const body = { limit: parseAmount(values.limit, language) ?? "" };
    await api.PUT("/cards/{id}/limit", { params: { path: { id: cardId } }, body });
    finishCardFlow(t("cards.limitChange.done"), cardId);
  });

  const error = useServerFieldError(setError, "limit", lowering.error);
  const footer = (
    <>
      <ErrorBanner error={error} />
      <MoneyButton
        label={t("cards.limitChange.lower")}
        isLoading={lowering.isRunning}
        onPress={handleSubmit((values) => lowering.run(values))}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <CurrentLimit cardId={cardId} />
      <ListCard>
        <ListRow
          icon="trending-up-outline"
          title={t("cards.limitChange.raise")}
          onPress={() => navigation.navigate("CardLimitIncrease", { cardId })}
        />
      </ListCard>
      <Card>
        <FormAmountField
          control={control}
          name="limit"
          currency="TRY"
          label={t("cards.limitChange.label")}
          hint={t("cards.limitChange.hint")}
        />
      </Card>
      <FormDiscardGuard control={control} />
    </Screen>
  );
}
