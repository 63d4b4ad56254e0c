import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { ErrorBanner } from "@/components/Banner";
import { Card, ListCard } from "@/components/Card";
import { DiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { CardView } from "@/components/cards/CardView";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { getData } from "@/lib/api/client";
import { getErrorField } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { getCardName } from "@/lib/cards/names";
import { type BankCard, useCards } from "@/lib/cards/useCards";
import { useLiraAccounts } from "@/lib/cards/useLiraAccounts";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

export function CardPaymentScreen({ navigation, route }: ScreenProps<"CardPayment">) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const { cardId } = route.params;
  const cards = useCards();
  const accounts = useLiraAccounts();
  const [accountId, setAccountId] = useState<string>();
  const account = accounts.data?.find((item) => item.id === accountId) ?? accounts.data?.[0];
  const form = useForm({ mode: "onTouched", defaultValues: { amount: "" } });
  const amount = parseAmount(useWatch({ control: form.control, name: "amount" }), language);

  const createDraft = useAction(
    async () => {
      if (!account || !amount) return;
      try {
        const body = { cardId, fromAccountId: account.id, amount };
        const draft = await getData(api.POST("/card-payments/drafts", { body }));
        primeQuery("/card-payments/{id}", { path: { id: draft.id } }, draft);
        navigation.navigate("CardPaymentReview", { draftId: draft.id });
      } catch (error) {
        if (getErrorField(error) !== "amount") throw error;
        form.setError("amount", { message: getErrorMessage(error) });
      }
    },
    { changesData: false },
  );

  const footer = account && (
    <>
      <ErrorBanner error={createDraft.error} />
      <MoneyButton
        label={t("common.continue")}
        isLoading={createDraft.isRunning}
        onPress={form.handleSubmit(createDraft.run)}
      />
    </>
  );
  return (
    <Screen queries={[cards, accounts]} footer={footer}>
      <DiscardGuard hasInput={form.formState.isDirty} />
      <CardView cards={cards} cardId={cardId}>
        {(card) => (
          <DebtChoices
            card={card}
            amount={amount}
            onSelect={(debt) =>
              form.setValue("amount", formatNumber(debt), { shouldValidate: true })
            }
          />
        )}
      </CardView>
      <QueryView query={accounts}>
        {(items) =>
          account ? (
            <>
              <Card>
                <FormAmountField
                  control={form.control}
                  name="amount"
                  currency="TRY"
                  label={t("common.amount")}
                />
              </Card>
              <AccountPicker
                label={t("cards.payment.source")}
                accounts={items}
                accountId={account.id}
                onChange={setAccountId}
              />
            </>
          ) : (
            <NoLiraAccount />
          )
        }
      </QueryView>
    </Screen>
  );
}

interface DebtChoicesProps {
  card: BankCard;
  amount: string | null;
  onSelect: (debt: string) => void;
}

function DebtChoices({ card, amount, onSelect }: DebtChoicesProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  // Without upcoming installments the two figures are the same.
  const names = card.dueDebt === card.debt ? (["debt"] as const) : (["dueDebt", "debt"] as const);
  return (
    <ListCard title={getCardName(card, t)}>
      {names.map((name) => {
        const debt = card[name] ?? "0";
        const isSelected = debt === amount;
        return (
          <ListRow
            key={name}
            role="radio"
            aria-checked={isSelected}
            leading={
              <Icon
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                color={isSelected ? "primary" : "textMuted"}
                size={22}
              />
            }
            title={t(`cards.payment.${name}.title`)}
            subtitle={t(`cards.payment.${name}.hint`)}
            value={formatMoney(debt, "TRY")}
            disabled={new Decimal(debt).isZero()}
            onPress={() => onSelect(debt)}
          />
        );
      })}
    </ListCard>
  );
}
