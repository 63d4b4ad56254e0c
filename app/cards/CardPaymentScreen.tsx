import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { FieldFrame } from "@/components/TextField";
import { CardView } from "@/components/cards/CardView";
import { DebtChoices } from "@/components/cards/DebtChoices";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { useLiraAccountSelection } from "@/lib/accounts/useLiraAccounts";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { getDefaultPayment } from "@/lib/cards/paymentChoices";
import { useCards } from "@/lib/cards/useCards";
import { useServerFieldError } from "@/lib/cards/useServerFieldError";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";

export function CardPaymentScreen({ navigation, route }: ScreenProps<"CardPayment">) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const { cardId } = route.params;
  const cards = useCards();
  const { accounts, account, setAccountId } = useLiraAccountSelection();
  const paidCard = cards.data?.find(({ id }) => id === cardId);
  const defaultPayment = paidCard && getDefaultPayment(paidCard);
  const defaultAmount = defaultPayment ? formatNumber(defaultPayment) : "";
  const form = useForm({ mode: "onTouched", defaultValues: { amount: defaultAmount } });

  const draftCreation = useAction(
    async (values: { amount: string }) => {
      const amount = parseAmount(values.amount, language);
      if (!account || !amount) return;
      const body = { cardId, fromAccountId: account.id, amount };
      const draft = await getData(api.POST("/card-payments/drafts", { body }));
      primeQuery("/card-payments/{id}", { path: { id: draft.id } }, draft);
      navigation.navigate("CardPaymentReview", { draftId: draft.id });
    },
    { changesData: false },
  );

  const error = useServerFieldError(form.setError, "amount", draftCreation.error);
  const footer = account && (
    <>
      <ErrorBanner error={error} />
      <MoneyButton
        label={t("common.continue")}
        isLoading={draftCreation.isRunning}
        onPress={form.handleSubmit((values) => draftCreation.run(values))}
      />
    </>
  );
  return (
    <Screen queries={[cards, accounts]} footer={footer}>
      <FormDiscardGuard control={form.control} />
      <CardView cards={cards} cardId={cardId}>
        {(card) => <DebtChoices card={card} form={form} />}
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
              <FieldFrame label={t("cards.payment.source")}>
                <AccountPicker
                  label={t("cards.payment.source")}
                  accounts={items}
                  accountId={account.id}
                  onChange={setAccountId}
                />
              </FieldFrame>
            </>
          ) : (
            <NoLiraAccount />
          )
        }
      </QueryView>
    </Screen>
  );
}
