import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { FormAmountField, FormTextField } from "@/components/FormFields";
import { Stack } from "@/components/Stack";
import { MAX_TERM_MONTHS, parseTermMonths } from "@/lib/financing/term";
import type { ApplicationForm } from "@/lib/financing/useApplicationForm";
import { useFormEstimate } from "@/lib/financing/useFormEstimate";
import { keepDigits } from "@/utils/text";

import { TermShortcuts } from "./TermShortcuts";

/** The price, the amount and the term, each of which limits the others. */
export function PurchaseFields({ form }: { form: ApplicationForm }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const termText = useWatch({ control, name: "termMonths" });
  const { estimate, limitError } = useFormEstimate(form);
  const maxTermMonths = estimate.data?.maxTermMonths;
  const limitMessages = limitError ? { [limitError.field]: limitError.message } : {};
  const validateTerm = (text: string) =>
    parseTermMonths(text) === null
      ? t("financing.form.termInvalid", { maxTermMonths: maxTermMonths || MAX_TERM_MONTHS })
      : undefined;

  return (
    <Card>
      <FormAmountField
        control={control}
        name="price"
        label={t("financing.form.price")}
        currency="TRY"
        error={limitMessages.price}
      />
      <FormAmountField
        control={control}
        name="amount"
        label={t("loans.terms.amount")}
        currency="TRY"
        error={limitMessages.amount}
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
          error={limitMessages.termMonths}
          hint={maxTermMonths ? t("financing.form.maxTerm", { maxTermMonths }) : undefined}
        />
        <TermShortcuts
          value={termText}
          maxTermMonths={maxTermMonths}
          onChange={(text) => setValue("termMonths", text, { shouldValidate: true })}
        />
      </Stack>
    </Card>
  );
}
