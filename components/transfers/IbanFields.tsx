import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormIbanField, FormTextField } from "@/components/FormFields";
import { hasErrorCode } from "@/lib/api/errors";
import { MAX_NAME_LENGTH, type TransferFormValues } from "@/lib/transfers/formValues";
import { useIbanLookup } from "@/lib/transfers/useIbanLookup";

export function IbanFields({ error }: { error: string | undefined }) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<TransferFormValues>();
  const { lookup, error: lookupError } = useIbanLookup(useWatch({ control, name: "toIban" }));
  const isUnknownAccount = lookup?.isOwnBank && lookup.maskedName === null;
  const holder = lookup?.maskedName && t("transfers.recipient.holder", { name: lookup.maskedName });
  const hint = hasErrorCode(lookupError, "rate_limited")
    ? t("transfers.recipient.holderUnavailable")
    : [lookup?.bankName, holder].filter(Boolean).join("\n");

  return (
    <>
      <FormIbanField
        control={control}
        name="toIban"
        label={t("transfers.form.iban")}
        hint={hint}
        error={isUnknownAccount ? t("transfers.errors.recipient_not_found") : error}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("toName")}
      />
      <FormTextField
        control={control}
        name="toName"
        label={t("transfers.form.name")}
        requiredMessage={t("transfers.form.nameRequired")}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("amount")}
      />
    </>
  );
}
