import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { MoneyButton } from "@/components/MoneyButton";
import { AccountRow } from "@/components/accounts/AccountRow";
import { LoadError } from "@/components/accounts/LoadError";
import { useAccountOverview } from "@/lib/accounts/useAccountOverview";
import type { Account } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useCapability } from "@/lib/policies/capabilities";

const GROUPS = ["current", "participation", "metal", "closed"] as const;

function getGroup({ status, type }: Account): (typeof GROUPS)[number] {
  if (status === "closed") return "closed";
  return type === "commercial" ? "current" : type;
}

export function AccountsScreen({ navigation }: ScreenProps<"Accounts">) {
  const { t } = useTranslation();
  const canManageAccounts = useCapability("manage_accounts");
  const openAccounts = useAccountOverview();
  const closedAccounts = useApiQuery("/closed-accounts", {});
  // The two queries refresh separately, so a just-closed account can briefly be in both results.
  const closedItems = (closedAccounts.data?.items ?? []).filter(
    (closed) => !openAccounts.data?.some((account) => account.id === closed.id),
  );
  const accounts = openAccounts.data && [...openAccounts.data, ...closedItems];
  const groupedAccounts =
    accounts && GROUPS.flatMap((group) => accounts.filter((item) => getGroup(item) === group));

  return (
    <ListScreen
      query={{ ...openAccounts, data: groupedAccounts }}
      otherQueries={[closedAccounts]}
      header={accounts && <LoadError query={closedAccounts} title={t("accounts.list.closed")} />}
      getKey={(account) => account.id}
      getGroupTitle={(account) => t(`accounts.list.${getGroup(account)}`)}
      renderItem={(account) => <AccountRow account={account} />}
      empty={
        <EmptyState
          icon="wallet-outline"
          title={t("accounts.home.noAccountsTitle")}
          message={t("accounts.home.noAccountsMessage")}
        />
      }
      footer={
        canManageAccounts && (
          <MoneyButton
            icon="add"
            label={t("accounts.open.title")}
            onPress={() => navigation.navigate("OpenAccount")}
          />
        )
      }
    />
  );
}
