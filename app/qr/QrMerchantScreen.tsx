import { useState } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import type { ButtonProps } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { EmptyState } from "@/components/EmptyState";
import { FormAmountField } from "@/components/FormFields";
import { LargeAmount } from "@/components/LargeAmount";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { CardPicker } from "@/components/cards/CardPicker";
import { QrCodeStep } from "@/components/qr/QrCodeStep";
import { SessionFooter } from "@/components/qr/SessionFooter";
import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { listPayableCards, getSelectedCard } from "@/lib/cards/cardSelection";
import type { BankCard } from "@/lib/cards/useCards";
import { useControlledCards } from "@/lib/cards/useControlledCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";
import { useStepBack } from "@/lib/navigation";
import { useNeedsConfirmation, useQrConfirmation, useQrSession } from "@/lib/qr/useQrSession";
import { useApi } from "@/lib/services";
import { CATEGORY_TILES } from "@/lib/tiles";
import { parseAmount } from "@/utils/amountInput";

/** Has no separate review step, because the pay button shows the amount that will be sent. */
export function QrMerchantScreen({ route }: ScreenProps<"QrMerchant">) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const api = useApi();
  const { sessionId } = route.params;
  const session = useQrSession(sessionId);
  const { cards, changeControls } = useControlledCards();
  const payableCards = listPayableCards(cards.data);
  const [cardId, setCardId] = useState<string>();
  const card = getSelectedCard(payableCards, cardId);
  const { control, handleSubmit } = useForm({
    mode: "onTouched",
    defaultValues: { amount: "" },
  });

  const action = useQrConfirmation(sessionId, (params, body: Schemas["MerchantPaymentRequest"]) =>
    getData(api.POST("/qr/sessions/{id}/payment", { params, body })),
  );

  const needsConfirmation = useNeedsConfirmation();
  const [amountToConfirm, setAmountToConfirm] = useState<string>();
  useStepBack(Boolean(amountToConfirm) && action.status === "idle", () =>
    setAmountToConfirm(undefined),
  );

  async function submitPayment(values: { amount: string }) {
    if (!card) return;
    setCardId(card.id);
    const amount = session.data?.amount ?? parseAmount(values.amount, language);
    if (amount && needsConfirmation(amount)) setAmountToConfirm(amount);
    else await action.submit({ cardId: card.id, amount });
  }

  function selectCard(id: string) {
    setCardId(id);
    action.clearError();
  }

  function unfreezeCard({ id }: BankCard) {
    selectCard(id);
    changeControls(id, { frozen: false });
  }

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  if (amountToConfirm && session.data && card) {
    const payment = { cardId: card.id, amount: amountToConfirm };
    return (
      <QrCodeStep
        session={session.data}
        amount={payment.amount}
        action={action}
        onSubmit={(proof) => action.submit({ ...payment, proof })}
      >
        <ResultHeader
          {...CATEGORY_TILES[session.data.category ?? "other"]}
          title={session.data.name}
        >
          <LargeAmount amount={payment.amount} currency="TRY" />
        </ResultHeader>
      </QrCodeStep>
    );
  }
  const footer = session.data && card && (
    <SessionFooter session={session.data} action={action}>
      <PayButton
        control={control}
        codeAmount={session.data.amount}
        isLoading={action.status === "submitting"}
        onPress={handleSubmit(submitPayment)}
      />
    </SessionFooter>
  );
  return (
    <Screen queries={[session, cards]} footer={footer}>
      <QueryView query={session}>
        {({ name, city, category, amount: codeAmount }) => (
          <>
            <ResultHeader
              {...CATEGORY_TILES[category ?? "other"]}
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
                  onChange={action.clearError}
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
              onChange={selectCard}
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
      {card?.frozen && card.canManage && (
        <MoneyButton
          variant="secondary"
          icon="sunny-outline"
          label={t("cards.actions.unfreeze")}
          onPress={() => unfreezeCard(card)}
        />
      )}
      {action.status === "idle" && <FormDiscardGuard control={control} />}
    </Screen>
  );
}

interface PayButtonProps extends Pick<ButtonProps, "isLoading" | "onPress"> {
  control: Control<{ amount: string }>;
  codeAmount: string | null;
}

function PayButton({ control, codeAmount, ...props }: PayButtonProps) {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormat();
  const text = useWatch({ control, name: "amount" });
  const amount = codeAmount ?? parseAmount(text, language);
  const label = amount
    ? t("qr.merchant.payAmount", { amount: formatMoney(amount, "TRY") })
    : t("qr.merchant.pay");
  return <MoneyButton label={label} {...props} />;
}
