import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { FormAmountField, FormTextField } from "@/components/FormFields";
import { Stack } from "@/components/Stack";
import { SummaryLine } from "@/components/SummaryLine";
import { MAX_TERM_MONTHS, parseTermMonths } from "@/lib/financing/term";
import type { ApplicationForm } from "@/lib/financing/useApplicationForm";
import { useFormEstimate } from "@/lib/financing/useFormEstimate";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";
import { keepDigits } from "@/utils/text";

import { TermShortcuts } from "./TermShortcuts";

/** Renders the price, amount and term fields, whose limits depend on each other. */
export function PurchaseFields({ form }: { form: ApplicationForm }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const { control, setValue } = form;
  const termText = useWatch({ control, name: "termMonths" });
  const { price, amount, estimate, limitError } = useFormEstimate(form);
  const maxTermMonths = estimate.data?.maxTermMonths;
  const limitMessages = limitError ? { [limitError.field]: limitError.message } : {};
  const limits = price && maxTermMonths && estimate.data;
  const amountHint =
    limits && new Decimal(limits.maxShare).lessThan(1)
      ? t("financing.form.maxAmount", {
          amount: formatMoney(limits.maxAmount, "TRY"),
          share: formatPercent(limits.maxShare),
        })
      : undefined;
  const downPayment = price && amount && new Decimal(price).minus(amount);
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
        hint={amountHint}
      />
      {downPayment && !downPayment.isNegative() ? (
        <SummaryLine
          label={t("financing.form.downPayment")}
          value={formatMoney(downPayment.toFixed(2), "TRY")}
        />
      ) : null}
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
