import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Card } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { FormAmountField } from "@/components/FormFields";
import { CardActionScreen } from "@/components/cards/CardActionScreen";
import { CardView } from "@/components/cards/CardView";
import { getData } from "@/lib/api/client";
import { getCardName } from "@/lib/cards/names";
import { useCardAction } from "@/lib/cards/useCardAction";
import { useCards } from "@/lib/cards/useCards";
import { useServerFieldError } from "@/lib/cards/useServerFieldError";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

export function CardPointsScreen({ route }: ScreenProps<"CardPoints">) {
  const { t } = useTranslation();
  const { language, formatBalance, formatNumber } = useFormat();
  const api = useApi();
  const { cardId } = route.params;
  const cards = useCards();
  const card = cards.data?.find(({ id }) => id === cardId);
  const usablePoints = Decimal.min(card?.rewardPoints ?? 0, card?.debt ?? 0).toFixed(2);
  const { control, handleSubmit, setError } = useForm({
    mode: "onTouched",
    defaultValues: { amount: formatNumber(usablePoints) },
  });
  const action = useCardAction(
    cardId,
    t("cards.points.done"),
    (header, values: { amount: string }) =>
      getData(
        api.POST("/cards/{id}/point-redemptions", {
          params: { header, path: { id: cardId } },
          body: { amount: parseAmount(values.amount, language) ?? "" },
        }),
      ),
  );

  const error = useServerFieldError(setError, "amount", action.error);
  const button = { label: t("cards.points.confirm"), onPress: handleSubmit(action.submit) };
  return (
    <CardActionScreen action={{ ...action, error }} button={button} queries={[cards]}>
      <CardView cards={cards} cardId={cardId}>
        {(item) => (
          <DetailList
            title={getCardName(item, t)}
            details={[
              { label: t("cards.points.available"), value: formatNumber(item.rewardPoints) },
              {
                label: t("cards.payment.debt.title"),
                value: item.debt && formatBalance(item.debt, "TRY"),
              },
            ]}
          />
        )}
      </CardView>
      <Card>
        <FormAmountField
          control={control}
          name="amount"
          currency="TRY"
          label={t("common.amount")}
          hint={t("cards.points.hint")}
        />
      </Card>
    </CardActionScreen>
  );
}
