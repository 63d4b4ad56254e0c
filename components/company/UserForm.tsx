import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DiscardGuard } from "@/components/DiscardGuard";
import { FormTextField } from "@/components/FormFields";
import { MoneyButton } from "@/components/MoneyButton";
import { Overline } from "@/components/Overline";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { getErrorField } from "@/lib/api/errors";
import type { Account } from "@/lib/api/types";
import { useUserSubmission } from "@/lib/company/useUserSubmission";
import { buildFormValues, buildSubmission } from "@/lib/company/userForm";
import { type CompanyUser, ROLES } from "@/lib/company/users";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { showToast } from "@/lib/toast";
import { formatIdCardSerial, validateIdCardSerial } from "@/utils/idCardSerial";
import { validateNationalId } from "@/utils/nationalId";
import { formatPhone, validatePhone } from "@/utils/phone";
import { keepDigits } from "@/utils/text";

import { PermissionEditor } from "./PermissionEditor";
import { UserCodeStep } from "./UserCodeStep";

const MAX_NAME_LENGTH = 100;
const SERVER_CHECKED_FIELDS = ["nationalId", "phone"] as const;

/** Adds a user, or edits `user`. */
export function UserForm({ user, ...props }: { user?: CompanyUser; accounts: Account[] }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  // The fields are indexed by account, so a refresh must not reorder them.
  const [accounts] = useState(props.accounts);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    mode: "onTouched",
    defaultValues: buildFormValues(user, accounts, language),
  });
  const flow = useUserSubmission((saved) => {
    showToast(t(user ? "company.saved.updated" : "company.saved.added"));
    navigation.dispatch(StackActions.popTo("CompanyUserDetail", { userId: saved.id }));
  });
  const submit = handleSubmit((values) =>
    flow.sending.run(buildSubmission(user, values, language)),
  );
  const { isDirty } = formState;

  const { error } = flow.sending;
  const errorField = SERVER_CHECKED_FIELDS.find((name) => name === getErrorField(error));
  useEffect(() => {
    if (errorField)
      setError(errorField, { message: getErrorMessage(error) }, { shouldFocus: true });
  }, [error, errorField, setError]);

  if (flow.attempt) return <UserCodeStep flow={flow} attempt={flow.attempt} accounts={accounts} />;
  return (
    <Screen
      footer={
        <>
          {!errorField && <ErrorBanner error={error} />}
          <MoneyButton
            label={t("common.continue")}
            disabled={user !== undefined && !isDirty}
            isLoading={flow.sending.isRunning}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("company.fields.name")}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus(user ? "phone" : "nationalId")}
        />
        {!user && (
          <FormTextField
            control={control}
            name="nationalId"
            label={t("company.fields.nationalId")}
            inputMode="numeric"
            format={keepDigits}
            validate={(text) =>
              validateNationalId(text) ? undefined : t("common.validation.nationalIdInvalid")
            }
          />
        )}
        <FormTextField
          control={control}
          name="phone"
          label={t("company.fields.phone")}
          hint={t(user ? "company.form.phoneChangeHint" : "company.form.phoneHint")}
          inputMode="tel"
          placeholder="05"
          format={formatPhone}
          validate={(text) => (validatePhone(text) ? undefined : t("company.form.phoneInvalid"))}
        />
        <FormTextField
          control={control}
          name="idCardSerial"
          label={t("company.fields.idCardSerial")}
          hint={t(user ? "company.form.serialChangeHint" : "company.form.serialHint")}
          isOptional={user !== undefined}
          autoCapitalize="characters"
          format={formatIdCardSerial}
          autoCorrect={false}
          returnKeyType="done"
          validate={(text) =>
            validateIdCardSerial(text) ? undefined : t("company.form.serialInvalid")
          }
        />
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <SelectField
              label={t("company.fields.role")}
              hint={t(`company.roleHints.${field.value}`)}
              value={field.value}
              onChange={field.onChange}
              options={ROLES.map((role) => ({
                value: role,
                title: t(`common.roles.${role}`),
                subtitle: t(`company.roleHints.${role}`),
              }))}
            />
          )}
        />
      </Card>
      <Overline role="heading">{t("company.grants.title")}</Overline>
      {accounts.map((account, index) => (
        <PermissionEditor key={account.id} control={control} account={account} index={index} />
      ))}
      <DiscardGuard hasInput={isDirty} />
    </Screen>
  );
}
