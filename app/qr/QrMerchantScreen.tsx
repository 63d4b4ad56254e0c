import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Card } from "@/components/Card";
import { DiscardGuard } from "@/components/DiscardGuard";
import { EmptyState } from "@/components/EmptyState";
import { FormAmountField } from "@/components/FormFields";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { CardPicker } from "@/components/cards/CardPicker";
import { CATEGORY_ICONS } from "@/components/cards/categories";
import { SessionFooter } from "@/components/qr/SessionFooter";
import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useCards } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";
import { useQrConfirmation, useQrSession } from "@/lib/qr/useQrSession";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";

/** The form is its own review: the button names the amount that will be sent. */
export function QrMerchantScreen({ route }: ScreenProps<"QrMerchant">) {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormat();
  const api = useApi();
  const { sessionId } = route.params;
  const session = useQrSession(sessionId);
  const cards = useCards();
  const payableCards = cards.data?.filter((card) => card.canPay) ?? [];
  const [cardId, setCardId] = useState<string>();
  const card =
    payableCards.find((item) => item.id === cardId) ??
    payableCards.find((item) => !item.frozen) ??
    payableCards[0];
  const { control, handleSubmit } = useForm({ mode: "onTouched", defaultValues: { amount: "" } });
  const typedAmount = parseAmount(useWatch({ control, name: "amount" }), language);
  const amount = session.data?.amount ?? typedAmount;

  const [triedCardId, setTriedCardId] = useState<string>();
  const action = useQrConfirmation(sessionId, (params, body: Schemas["MerchantPaymentRequest"]) =>
    getData(api.POST("/qr/sessions/{id}/payment", { params, body })),
  );

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  const footer = session.data && card && (
    <SessionFooter
      session={session.data}
      // A refusal of one card says nothing about the next.
      action={{ status: action.status, error: triedCardId === card.id ? action.error : undefined }}
      label={
        amount
          ? t("qr.merchant.payAmount", { amount: formatMoney(amount, "TRY") })
          : t("qr.merchant.pay")
      }
      onPress={handleSubmit(() => {
        setCardId(card.id);
        setTriedCardId(card.id);
        return action.submit({ cardId: card.id, amount });
      })}
    />
  );
  return (
    <Screen queries={[session, cards]} footer={footer}>
      <QueryView query={session}>
        {({ name, city, category, amount: codeAmount }) => (
          <>
            <ResultHeader
              tone="primary"
              icon={CATEGORY_ICONS[category ?? "other"]}
              title={name}
              message={city ?? undefined}
            >
              {codeAmount && <LargeAmount amount={codeAmount} currency="TRY" />}
            </ResultHeader>
            {!codeAmount && (
              <Card>
                <FormAmountField
                  control={control}
                  name="amount"
                  currency="TRY"
                  label={t("common.amount")}
                />
              </Card>
            )}
          </>
        )}
      </QueryView>
      <QueryView query={cards} skeleton={<SkeletonList rowCount={1} />}>
        {() =>
          card ? (
            <CardPicker
              label={t("qr.merchant.card")}
              cards={payableCards}
              cardId={card.id}
              onChange={setCardId}
            />
          ) : (
            <EmptyState
              icon="card-outline"
              title={t("qr.merchant.noCardTitle")}
              message={t("cards.empty.message")}
            />
          )
        }
      </QueryView>
      <DiscardGuard hasInput={typedAmount !== null && action.status === "idle"} />
    </Screen>
  );
}
