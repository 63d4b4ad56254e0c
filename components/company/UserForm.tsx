import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Deferred } from "@/components/Deferred";
import { DiscardGuard } from "@/components/DiscardGuard";
import { MoneyButton } from "@/components/MoneyButton";
import { Overline } from "@/components/Overline";
import { Screen } from "@/components/Screen";
import { getErrorField } from "@/lib/api/errors";
import type { Account } from "@/lib/api/types";
import { useUserSubmission } from "@/lib/company/useUserSubmission";
import { buildFormValues, buildSubmission } from "@/lib/company/userForm";
import type { CompanyUser } from "@/lib/company/users";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { showToast } from "@/lib/toast";

import { PermissionEditor } from "./PermissionEditor";
import { UserCodeStep } from "./UserCodeStep";
import { UserFields } from "./UserFields";

const SERVER_CHECKED_FIELDS = ["nationalId", "phone"] as const;

/** Adds a user, or edits `user`. */
export function UserForm({ user, ...props }: { user?: CompanyUser; accounts: Account[] }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  // The fields are indexed by account, so a refresh must not reorder them.
  const [accounts] = useState(props.accounts);
  const form = useForm({
    mode: "onTouched",
    defaultValues: buildFormValues(user, accounts, language),
  });
  const { control, formState, handleSubmit, setError } = form;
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
    if (!errorField) return;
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
      <UserFields form={form} isNewUser={user === undefined} />
      <Overline role="heading">{t("company.grants.title")}</Overline>
      <Deferred>
        {accounts.map((account, index) => (
          <PermissionEditor key={account.id} control={control} account={account} index={index} />
        ))}
      </Deferred>
      <DiscardGuard hasInput={isDirty} />
    </Screen>
  );
}
