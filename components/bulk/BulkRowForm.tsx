import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ConfirmButton } from "@/components/ConfirmButton";
import { DiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField, FormIbanField, FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { type BulkPayment, type BulkRow, useDraftCache } from "@/lib/bulk/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";
import { formatIban } from "@/utils/iban";
import { formatNumber } from "@/utils/money";

type RowValues = Record<"name" | "iban" | "amount" | "description", string>;

interface BulkRowFormProps {
  draft: BulkPayment;
  number: number;
  /** Undefined for a new row. */
  row: BulkRow | undefined;
}

export function BulkRowForm({ draft, number, row }: BulkRowFormProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const api = useApi();
  const navigation = useNavigation();
  const cacheDraft = useDraftCache();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm<RowValues>({
    mode: "onTouched",
    // `row` can change from a cached value to a fetched one, which must not erase typed input.
    resetOptions: { keepDirtyValues: true },
    values: {
      name: row?.name ?? "",
      iban: formatIban(row?.iban ?? ""),
      amount: row?.amount ? formatNumber(row.amount, language) : "",
      description: row?.description ?? "",
    },
  });
  // Goes back in an effect, so that DiscardGuard has already rendered with `hasInput` false.
  useEffect(() => void (isSaved && navigation.goBack()), [isSaved, navigation]);

  const params = { path: { id: draft.id, number } };
  async function finishEdit(request: Promise<{ data?: BulkPayment }>) {
    cacheDraft(await getData(request));
    setIsSaved(true);
  }
  const save = useAction((values: RowValues) => {
    const body = { ...values, amount: parseAmount(values.amount, language) ?? "" };
    return finishEdit(api.PUT("/bulk-payments/{id}/rows/{number}", { params, body }));
  });

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={save.error} />
          <MoneyButton
            label={t("bulk.row.save")}
            isLoading={save.isRunning}
            // Saving clears the `struck_through` problem and makes the row payable, so the user
            // must edit the row first.
            disabled={row?.problem === "struck_through" && !formState.isDirty}
            onPress={handleSubmit((values) => save.run(values))}
          />
        </>
      }
    >
      {row?.problem && <Banner tone="negative" message={t(`bulk.problems.${row.problem}`)} />}
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("bulk.fields.name")}
          autoCapitalize="words"
          maxLength={100}
        />
        <FormIbanField control={control} name="iban" label={t("bulk.fields.iban")} />
        <FormAmountField
          control={control}
          name="amount"
          label={t("bulk.fields.amount")}
          currency={draft.currency}
        />
        <FormTextField
          control={control}
          name="description"
          label={t("bulk.fields.description")}
          maxLength={200}
          isOptional
        />
      </Card>
      {row && draft.paymentCount + draft.invalidCount > 1 && (
        <ConfirmButton
          label={t("bulk.row.remove")}
          title={t("bulk.row.removeTitle")}
          message={t("bulk.row.removeMessage", { name: row.name || t("bulk.unnamed") })}
          confirmLabel={t("bulk.row.removeConfirm")}
          onConfirm={() => finishEdit(api.DELETE("/bulk-payments/{id}/rows/{number}", { params }))}
        />
      )}
      <DiscardGuard hasInput={formState.isDirty && !isSaved} />
    </Screen>
  );
}
