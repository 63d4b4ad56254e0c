import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DiscardGuard } from "@/components/DiscardGuard";
import { EmptyState } from "@/components/EmptyState";
import { FormIbanField, FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import {
  TransferAmountCard,
  type TransferFormValues,
} from "@/components/transfers/TransferAmountCard";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { getData } from "@/lib/api/client";
import { getErrorField } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";
import { formatIban } from "@/utils/iban";

export function TransferFormScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<"TransferForm">) {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const accounts = useAccounts();
  const sources = accounts.data?.filter((account) => account.canInitiate) ?? [];
  const [sourceId, setSourceId] = useState(params.fromAccountId);
  const source = sources.find((account) => account.id === sourceId) ?? sources[0];

  const { control, handleSubmit, setError, formState } = useForm<TransferFormValues>({
    mode: "onTouched",
    defaultValues: {
      toIban: formatIban(params.toIban ?? ""),
      toName: params.toName ?? "",
      amount: params.amount ? formatNumber(params.amount) : "",
      description: params.description ?? "",
    },
  });

  const createDraft = useAction(
    async (values: TransferFormValues) => {
      const amount = parseAmount(values.amount, language);
      if (!source || !amount) return;
      try {
        const body = { ...values, amount, fromAccountId: source.id, purpose: params.purpose };
        const draft = await getData(api.POST("/transfers/drafts", { body }));
        primeQuery(
          "/transfers/{id}",
          { path: { id: draft.id } },
          { ...draft, canCancel: false, makerName: null, approverName: null },
        );
        navigation.navigate("TransferReview", { draftId: draft.id });
      } catch (error) {
        const field = getErrorField(error);
        if (field !== "toIban" && field !== "amount") throw error;
        setError(field, { message: getErrorMessage(error) });
      }
    },
    { changesData: false },
  );

  const footer = source && (
    <>
      <ErrorBanner error={createDraft.error} />
      <MoneyButton
        label={t("common.continue")}
        isLoading={createDraft.isRunning}
        onPress={handleSubmit(createDraft.run)}
      />
    </>
  );
  return (
    <Screen queries={[accounts]} footer={footer}>
      <DiscardGuard hasInput={formState.isDirty} />
      <QueryView query={accounts}>
        {() =>
          source ? (
            <>
              <AccountPicker
                label={t("transfers.form.source")}
                accounts={sources}
                accountId={source.id}
                onChange={setSourceId}
              />
              <Card>
                <FormIbanField control={control} name="toIban" label={t("transfers.form.iban")} />
                <FormTextField
                  control={control}
                  name="toName"
                  label={t("transfers.form.name")}
                  autoCapitalize="words"
                  maxLength={100}
                />
              </Card>
              <TransferAmountCard control={control} source={source} />
            </>
          ) : (
            <EmptyState
              icon="wallet-outline"
              title={t("transfers.form.noAccountTitle")}
              message={t("common.accessDenied.message")}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
