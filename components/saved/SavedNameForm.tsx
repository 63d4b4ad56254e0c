import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { SheetDiscardGuard } from "@/components/SheetDiscardGuard";
import { getErrorField } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { MAX_NAME_LENGTH } from "@/lib/transfers/formValues";

/** The prefix of the translation keys that describe the item. */
export type NamedItemKind = "saved" | "transfers.recipients" | "bills.subscription";

interface SavedNameFormProps {
  kind?: NamedItemKind;
  defaultName: string;
  autoFocus?: boolean;
  saveName: (name: string) => Promise<void>;
}

/** The form in a sheet that names a saved transaction, recipient or subscription. */
export function SavedNameForm({
  kind = "saved",
  defaultName,
  autoFocus,
  saveName,
}: SavedNameFormProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { name: defaultName } });
  const submission = useAction(saveName);
  const submit = handleSubmit(({ name }) => submission.run(name));
  const isNameError = getErrorField(submission.error) === "name";

  return (
    <>
      <SheetDiscardGuard hasInput={formState.isDirty} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t(`${kind}.name`)}
          hint={t(`${kind}.nameHint`)}
          error={isNameError ? getErrorMessage(submission.error) : undefined}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={autoFocus}
          selectTextOnFocus
          returnKeyType="done"
          onChange={submission.clearError}
          onSubmitEditing={() => submit()}
        />
      </Card>
      {!isNameError && <ErrorBanner error={submission.error} />}
      <MoneyButton label={t("common.save")} isLoading={submission.isRunning} onPress={submit} />
    </>
  );
}
