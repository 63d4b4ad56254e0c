import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ErrorBanner } from "@/components/Banner";
import { ButtonRow } from "@/components/ButtonRow";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { PermissionList } from "@/components/company/PermissionList";
import { UserCodeStep } from "@/components/company/UserCodeStep";
import { UserSummary } from "@/components/company/UserSummary";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useUserSubmission } from "@/lib/company/useUserSubmission";
import { type CompanyUser, useCompanyUser } from "@/lib/company/users";
import { showToast } from "@/lib/toast";

export function CompanyUserDetailScreen({ navigation, route }: ScreenProps<"CompanyUserDetail">) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useCompanyUser(userId);
  const accounts = useAccounts();
  const flow = useUserSubmission((saved) =>
    showToast(t(saved.isActive ? "company.saved.reactivated" : "company.saved.deactivated")),
  );
  const user = query.data;

  function toggleAccess({ name, phone, role, permissions, isActive }: CompanyUser) {
    void flow.sending.run({
      userId,
      body: { name, phone, role, permissions, isActive: !isActive },
    });
  }

  if (flow.attempt) {
    return <UserCodeStep flow={flow} attempt={flow.attempt} accounts={accounts.data ?? []} />;
  }
  const footer = user?.canEdit && (
    <>
      <ErrorBanner error={flow.sending.error} />
      <ButtonRow>
        <MoneyButton
          fill
          variant={user.isActive ? "danger" : "secondary"}
          label={t(user.isActive ? "company.detail.deactivate" : "company.detail.reactivate")}
          isLoading={flow.sending.isRunning}
          onPress={() => toggleAccess(user)}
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
            <UserSummary user={loadedUser} />
            <QueryView query={accounts}>
              {(items) => <PermissionList grants={loadedUser.permissions} accounts={items} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
