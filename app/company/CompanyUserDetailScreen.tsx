import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { Banner, ErrorBanner } from "@/components/Banner";
import { ButtonRow } from "@/components/ButtonRow";
import { DetailList } from "@/components/DetailList";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PermissionList } from "@/components/company/PermissionList";
import { UserAvatar } from "@/components/company/UserAvatar";
import { UserCodeStep } from "@/components/company/UserCodeStep";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useUserSubmission } from "@/lib/company/useUserSubmission";
import { type CompanyUser, useCompanyUser } from "@/lib/company/users";
import { useFormat } from "@/lib/i18n/useFormat";
import { showToast } from "@/lib/toast";
import { formatPhone } from "@/utils/phone";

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
      <QueryView query={query}>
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

function UserSummary({ user }: { user: CompanyUser }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <Stack gap="sm" style={styles.header}>
        <UserAvatar user={user} isLarge />
        <Text variant="heading" role="heading" align="center">
          {user.name}
        </Text>
        <Row>
          <Badge label={t(`common.roles.${user.role}`)} />
          {!user.isActive && <Badge tone="negative" label={t("company.users.inactive")} />}
        </Row>
      </Stack>
      {!user.canEdit && <Banner message={t("company.errors.self_edit")} />}
      {user.isActive && user.hasTemporaryPassword && (
        <Banner tone="warning" icon="key-outline" message={t("company.detail.invited")} />
      )}
      <DetailList
        details={[
          { label: t("company.fields.nationalId"), value: user.nationalId },
          { label: t("company.fields.phone"), value: formatPhone(user.phone) },
          { label: t("company.fields.addedOn"), value: formatDate(user.createdAt) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { alignItems: "center" } });
