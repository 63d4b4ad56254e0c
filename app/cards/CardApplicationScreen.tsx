import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { CardActionScreen } from "@/components/cards/CardActionScreen";
import { CurrentLimit } from "@/components/cards/CurrentLimit";
import { getData } from "@/lib/api/client";
import { useCardAction } from "@/lib/cards/useCardAction";
import { useServerFieldError } from "@/lib/cards/useServerFieldError";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";

const DEFAULT_VALUES = { requestedLimit: "", monthlyIncome: "" };

/** Applies for a credit card or, with a `cardId`, for a higher limit. */
export function CardApplicationScreen({
  route,
}: ScreenProps<"CardApplication" | "CardLimitIncrease">) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const api = useApi();
  const cardId = route.params?.cardId;
  const { control, handleSubmit, setError } = useForm({
    mode: "onTouched",
    defaultValues: DEFAULT_VALUES,
  });
  const action = useCardAction(
    cardId,
    t("cards.application.done"),
    (header, values: typeof DEFAULT_VALUES) => {
      const body = {
        cardId,
        requestedLimit: parseAmount(values.requestedLimit, language) ?? "",
        monthlyIncome: parseAmount(values.monthlyIncome, language) ?? "",
      };
      return getData(api.POST("/card-applications", { params: { header }, body }));
    },
  );

  const error = useServerFieldError(setError, "requestedLimit", action.error);
  const button = { label: t("cards.application.confirm"), onPress: handleSubmit(action.submit) };
  return (
    <CardActionScreen action={{ ...action, error }} button={button}>
      {cardId && <CurrentLimit cardId={cardId} />}
      <Card>
        <FormAmountField
          control={control}
          name="requestedLimit"
          currency="TRY"
          label={t("cards.application.limit")}
        />
        <FormAmountField
          control={control}
          name="monthlyIncome"
          currency="TRY"
          label={t("cards.application.income")}
        />
      </Card>
      <Banner message={t("cards.application.note")} />
      <FormDiscardGuard control={control} />
    </CardActionScreen>
  );
}
