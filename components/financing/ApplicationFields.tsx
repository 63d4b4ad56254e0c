import { memo } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { FormAmountField, FormIbanField, FormTextField } from "@/components/FormFields";
import { Stack } from "@/components/Stack";
import { MAX_TERM_MONTHS, parseTermMonths } from "@/lib/financing/term";
import { type ApplicationForm, useIsCommercial } from "@/lib/financing/useApplicationForm";
import { keepDigits } from "@/utils/text";

import { ProductSelector } from "./ProductSelector";
import { TermShortcuts } from "./TermShortcuts";

export function ApplicationFields({ form, limitErrors, maxTermMonths }: ApplicationForm) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const termText = useWatch({ control, name: "termMonths" });
  const validateTerm = (text: string) =>
    parseTermMonths(text) === null
      ? t("financing.form.termInvalid", { maxTermMonths: maxTermMonths || MAX_TERM_MONTHS })
      : undefined;

  return (
    <>
      <Controller
        control={control}
        name="product"
        render={({ field }) => <ProductSelector value={field.value} onChange={field.onChange} />}
      />
      <Card>
        <FormAmountField
          control={control}
          name="price"
          label={t("financing.form.price")}
          currency="TRY"
          error={limitErrors.price}
        />
        <FormAmountField
          control={control}
          name="amount"
          label={t("loans.terms.amount")}
          currency="TRY"
          error={limitErrors.amount}
        />
        <Stack gap="sm">
          <FormTextField
            control={control}
            name="termMonths"
            label={t("financing.form.termMonths")}
            inputMode="numeric"
            returnKeyType="done"
            format={keepDigits}
            validate={validateTerm}
            error={limitErrors.termMonths}
            hint={maxTermMonths ? t("financing.form.maxTerm", { maxTermMonths }) : undefined}
          />
          <TermShortcuts
            value={termText}
            maxTermMonths={maxTermMonths}
            onChange={(text) => setValue("termMonths", text, { shouldValidate: true })}
          />
        </Stack>
      </Card>
      <PartyFields control={control} />
    </>
  );
}

/** Memoized, since each digit of an amount renders the fields above with a new estimate. */
const PartyFields = memo(function PartyFields({
  control,
}: Pick<ApplicationForm["form"], "control">) {
  const { t } = useTranslation();
  const isCommercial = useIsCommercial();
  return (
    <>
      <Card>
        <FormIbanField
          control={control}
          name="sellerIban"
          label={t("financing.form.sellerIban")}
          hint={t("financing.form.sellerHint")}
        />
        <FormTextField
          control={control}
          name="sellerName"
          label={t("financing.form.sellerName")}
          autoCapitalize="words"
          maxLength={100}
        />
      </Card>
      <Card>
        <FormAmountField
          control={control}
          name="income"
          label={t(isCommercial ? "financing.form.companyIncome" : "financing.form.income")}
          currency="TRY"
        />
      </Card>
    </>
  );
});
