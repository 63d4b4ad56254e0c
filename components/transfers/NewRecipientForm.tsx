import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormIbanField, FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { SheetDiscardGuard } from "@/components/SheetDiscardGuard";
import { useAction } from "@/lib/api/useAction";
import { useApi } from "@/lib/services";
import { MAX_NAME_LENGTH } from "@/lib/transfers/formValues";

const EMPTY_VALUES = { iban: "", name: "", label: "" };

/** The form in the sheet that saves a recipient without sending a transfer. */
export function NewRecipientForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const { control, formState, handleSubmit, setFocus } = useForm({
    mode: "onTouched",
    defaultValues: EMPTY_VALUES,
  });
  const submission = useAction(async (values: typeof EMPTY_VALUES) => {
    await api.PUT("/recipients", { body: { ...values, label: values.label.trim() || null } });
    onSaved();
  });

  return (
    <>
      <SheetDiscardGuard hasInput={formState.isDirty} />
      <Card>
        <FormIbanField
          control={control}
          name="iban"
          label={t("transfers.form.iban")}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("name")}
        />
        <FormTextField
          control={control}
          name="name"
          label={t("transfers.form.name")}
          requiredMessage={t("transfers.form.nameRequired")}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
        />
        <FormTextField
          control={control}
          name="label"
          label={t("transfers.recipients.name")}
          hint={t("transfers.recipients.nameHint")}
          maxLength={MAX_NAME_LENGTH}
          isOptional
        />
      </Card>
      <ErrorBanner error={submission.error} />
      <MoneyButton
        label={t("common.save")}
        isLoading={submission.isRunning}
        onPress={handleSubmit(submission.run)}
      />
    </>
  );
}
