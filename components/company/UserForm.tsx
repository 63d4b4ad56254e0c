import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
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
import { SalaryRightField } from "./SalaryRightField";
import { UserFields } from "./UserFields";
import { FormWaitNotice, UnusedRoleNotice } from "./UserFormNotices";
import { UserSubmissionStep } from "./UserSubmissionStep";

const SERVER_CHECKED_FIELDS = ["nationalId", "phone"] as const;

/** Adds a user, or edits `user`. */
export function UserForm(props: { user?: CompanyUser; accounts: Account[] }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  // Keeps the initial list, because the fields are indexed by it and a refetch could reorder it.
  const [accounts] = useState(props.accounts);
  // Keeps the version that filled the form, so that the server can detect a stale save.
  const [user, setUser] = useState(props.user);
  const form = useForm({
    mode: "onTouched",
    defaultValues: buildFormValues(user, accounts, language),
  });
  const { control, formState, handleSubmit, setError } = form;
  const flow = useUserSubmission();
  const submitForm = handleSubmit((values) =>
    flow.reviewing.run(buildSubmission(user, values, language)),
  );
  const { isDirty } = formState;

  function showSavedUser({ id: userId, pendingChangeId: changeId }: CompanyUser) {
    if (changeId) return navigation.dispatch(StackActions.replace("CompanyChange", { changeId }));
    showToast(t(user ? "company.saved.updated" : "company.saved.added"));
    navigation.dispatch(StackActions.popTo("CompanyUserDetail", { userId }));
  }

  /** Resets the form to `currentUser`, except for the fields that the admin has edited. */
  function reloadForm(currentUser: CompanyUser) {
    setUser(currentUser);
    form.reset(buildFormValues(currentUser, accounts, language), { keepDirtyValues: true });
  }

  const { error } = flow.reviewing;
  const errorField = SERVER_CHECKED_FIELDS.find((name) => name === getErrorField(error));
  useEffect(() => {
    if (!errorField) return;
    setError(errorField, { message: getErrorMessage(error) }, { shouldFocus: true });
  }, [error, errorField, setError]);

  if (flow.step) {
    return (
      <UserSubmissionStep
        flow={flow}
        step={flow.step}
        user={user}
        accounts={accounts}
        onSaved={showSavedUser}
        onReload={reloadForm}
      />
    );
  }
  return (
    <Screen
      footer={
        <>
          <FormWaitNotice control={control} user={user} />
          {!errorField && <ErrorBanner error={error} />}
          <MoneyButton
            label={t("common.continue")}
            disabled={user !== undefined && !isDirty}
            isLoading={flow.reviewing.isRunning}
            onPress={submitForm}
          />
        </>
      }
    >
      {user?.isActive === false && (
        <Banner tone="warning" message={t("company.form.inactiveNotice")} />
      )}
      {user?.pendingChangeId && (
        <Banner tone="warning" message={t("company.form.replacesPending")} />
      )}
      <UserFields form={form} isNewUser={user === undefined} />
      <Overline role="heading">{t("company.grants.title")}</Overline>
      <UnusedRoleNotice control={control} />
      <Deferred>
        {accounts.map((account, index) => (
          <PermissionEditor key={account.id} control={control} account={account} index={index} />
        ))}
      </Deferred>
      <SalaryRightField control={control} />
      <DiscardGuard hasInput={isDirty} />
    </Screen>
  );
}
