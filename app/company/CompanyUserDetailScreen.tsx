import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { ButtonRow } from "@/components/ButtonRow";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { PermissionList } from "@/components/company/PermissionList";
import { UserSubmissionStep } from "@/components/company/UserSubmissionStep";
import { UserSummary } from "@/components/company/UserSummary";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Schemas } from "@/lib/api/types";
import { useUserSubmission } from "@/lib/company/useUserSubmission";
import { type CompanyUser, useCompanyUser } from "@/lib/company/users";
import { showToast } from "@/lib/toast";

export function CompanyUserDetailScreen({ navigation, route }: ScreenProps<"CompanyUserDetail">) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useCompanyUser(userId);
  const accounts = useAccounts();
  const flow = useUserSubmission();
  // Stores the submitted version, because a refetch can replace `user` during the later steps.
  const [submittedUser, setSubmittedUser] = useState<CompanyUser>();
  const user = query.data;

  function submitChange(shown: CompanyUser, values: Partial<Schemas["CompanyUserChange"]>) {
    const { name, phone, role, permissions, isActive, version } = shown;
    setSubmittedUser(shown);
    const body = { name, phone, role, permissions, isActive, version, ...values };
    void flow.reviewing.run({ userId, body });
  }

  function showSavedUser({ isActive, pendingChangeId: changeId }: CompanyUser) {
    if (changeId) navigation.navigate("CompanyChange", { changeId });
    else if (isActive === submittedUser?.isActive) showToast(t("company.saved.confirmed"));
    else showToast(t(isActive ? "company.saved.reactivated" : "company.saved.deactivated"));
  }

  if (flow.step) {
    return (
      <UserSubmissionStep
        flow={flow}
        step={flow.step}
        user={submittedUser}
        accounts={accounts.data ?? []}
        onSaved={showSavedUser}
      />
    );
  }
  const footer = user?.canEdit && (
    <>
      <ErrorBanner error={flow.reviewing.error} />
      <ButtonRow>
        <MoneyButton
          fill
          variant={user.isActive ? "danger" : "secondary"}
          label={t(user.isActive ? "company.detail.deactivate" : "company.detail.reactivate")}
          isLoading={flow.reviewing.isRunning}
          onPress={() => submitChange(user, { isActive: !user.isActive })}
        />
        <MoneyButton
          fill
          label={t("common.edit")}
          onPress={() => navigation.navigate("CompanyUserEdit", { userId })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen queries={[query, accounts]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(loadedUser) => (
          <>
            <UserSummary
              user={loadedUser}
              onConfirm={() => submitChange(loadedUser, { confirmsIdentity: true })}
            />
            <QueryView query={accounts}>
              {(items) => <PermissionList grants={loadedUser.permissions} accounts={items} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
