import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { MoneyButton } from "@/components/MoneyButton";
import { PendingChanges } from "@/components/company/PendingChanges";
import { UserAvatar } from "@/components/company/UserAvatar";
import { usePendingChanges } from "@/lib/company/changes";
import { type CompanyUser, isUnconfirmedSigner, useCompanyUsers } from "@/lib/company/users";
import { useUser } from "@/lib/session/store";
import { useCompactLayout } from "@/lib/useCompactLayout";

export function CompanyUsersScreen({ navigation }: ScreenProps<"CompanyUsers">) {
  const { t } = useTranslation();
  const ownId = useUser()?.id;
  const isCompact = useCompactLayout();
  const query = useCompanyUsers();
  const pendingChanges = usePendingChanges();
  const activeFirst = useMemo(
    () => query.data && [...query.data].sort((a, b) => Number(b.isActive) - Number(a.isActive)),
    [query.data],
  );

  function renderBadge(user: CompanyUser) {
    if (user.id === ownId) return <Badge label={t("company.users.you")} />;
    if (user.isActive && isUnconfirmedSigner(user)) {
      return <Badge tone="info" label={t("company.users.unconfirmed")} />;
    }
    const isInvited = user.isActive && user.hasTemporaryPassword;
    return isInvited ? <Badge tone="warning" label={t("company.users.invited")} /> : undefined;
  }

  return (
    <ListScreen
      query={{ ...query, data: activeFirst }}
      otherQueries={[pendingChanges]}
      header={<PendingChanges changes={pendingChanges.data} />}
      getKey={(user) => user.id}
      getGroupTitle={(user) => t(user.isActive ? "company.users.active" : "company.users.inactive")}
      renderItem={(user) => (
        <ListRow
          leading={isCompact ? null : <UserAvatar user={user} />}
          title={user.name}
          subtitle={[
            t(`common.roles.${user.role}`),
            t("company.users.accountCount", { count: user.permissions.length }),
          ].join(" · ")}
          valueCaption={renderBadge(user)}
          onPress={() => navigation.navigate("CompanyUserDetail", { userId: user.id })}
        />
      )}
      // The list is never empty, because it includes the signed-in admin.
      empty={null}
      footer={
        query.data && (
          <MoneyButton
            icon="person-add-outline"
            label={t("company.users.add")}
            onPress={() => navigation.navigate("CompanyUserAdd")}
          />
        )
      }
    />
  );
}
