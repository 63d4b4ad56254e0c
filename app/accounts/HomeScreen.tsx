import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { Deferred } from "@/components/Deferred";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { AccountRow } from "@/components/accounts/AccountRow";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { AssetsCard } from "@/components/accounts/AssetsCard";
import { AwaitingCard } from "@/components/accounts/AwaitingCard";
import { HomeActions } from "@/components/accounts/HomeActions";
import { HomeHeader } from "@/components/accounts/HomeHeader";
import { ActivationOffer } from "@/components/profile/ActivationOffer";
import { SignInNotice } from "@/components/profile/SignInNotice";
import { SavedShortcuts } from "@/components/saved/SavedShortcuts";
import { RecentActivity } from "@/components/search/RecentActivity";
import { NextPayments } from "@/components/upcoming/NextPayments";
import { ShortfallBanner } from "@/components/upcoming/ShortfallBanner";
import { sortByPriority, useAccountOverview, useAssets } from "@/lib/accounts/useAccountOverview";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import type { Schemas } from "@/lib/api/types";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";
import { useUser } from "@/lib/session/store";
import { useUpcomingPayments } from "@/lib/upcoming/queries";

const MAX_ACCOUNT_ROW_COUNT = 4;

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const refreshCustomerData = useRefreshCustomerData();
  const [period, setPeriod] = useState<Schemas["AssetPeriod"]>("month");
  const assets = useAssets(period);
  const accounts = useAccountOverview();
  const upcoming = useUpcomingPayments();
  const canOpenAccount = useCapability("manage_accounts");
  const isOffline = useIsOffline();
  if (!user) return null;

  // Pull to refresh also reloads the sections that run their own queries.
  function refreshHome() {
    refreshCustomerData();
    return accounts.refresh();
  }

  // If the accounts fail to load, the other sections are hidden, so an outage shows one error.
  const hasFailed = accounts.data === undefined && Boolean(accounts.error);
  const homeAccounts = { ...accounts, refresh: refreshHome };
  return (
    <Screen header={<HomeHeader user={user} />} queries={[homeAccounts, assets]}>
      <SignInNotice />
      {user.kind === "corporate" && !hasFailed && <AwaitingCard />}
      {!hasFailed && accounts.data?.length !== 0 && (
        <QueryView isInline query={assets} skeleton={<AmountCardSkeleton />}>
          {(data) => <AssetsCard assets={data} period={period} onPeriodChange={setPeriod} />}
        </QueryView>
      )}
      <HomeActions />
      <ShortfallBanner projection={upcoming.data?.accounts[0]} />
      <ActivationOffer userId={user.id} />
      <QueryView query={homeAccounts}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="wallet-outline"
              title={t("accounts.home.noAccountsTitle")}
              message={t("accounts.home.noAccountsMessage")}
            />
          ) : (
            <ListCard
              title={t("accounts.home.accounts")}
              onSeeAll={() => navigation.navigate("Accounts")}
            >
              {sortByPriority(items)
                .slice(0, MAX_ACCOUNT_ROW_COUNT)
                .map((account) => (
                  <AccountRow key={account.id} account={account} />
                ))}
              {canOpenAccount && (
                <ListRow
                  icon="add-outline"
                  title={t("accounts.home.openAccount")}
                  aria-label={t("accounts.home.openAccount")}
                  disabled={isOffline}
                  onPress={() => navigation.navigate("OpenAccount")}
                />
              )}
            </ListCard>
          )
        }
      </QueryView>
      {!hasFailed && (
        <Deferred>
          <NextPayments />
          <SavedShortcuts />
          <RecentActivity />
        </Deferred>
      )}
    </Screen>
  );
}
