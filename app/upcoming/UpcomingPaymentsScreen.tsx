import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Chip, ChipGroup } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { LoadError } from "@/components/accounts/LoadError";
import { ProjectionCard } from "@/components/upcoming/ProjectionCard";
import { ShortfallBanner } from "@/components/upcoming/ShortfallBanner";
import { UpcomingRow } from "@/components/upcoming/UpcomingRow";
import { getAccountLabel, getAccountName } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCapability } from "@/lib/policies/capabilities";
import { getPaymentKey, useUpcomingPayments } from "@/lib/upcoming/queries";
import { useCompactLayout } from "@/lib/useCompactLayout";

export function UpcomingPaymentsScreen({ navigation, route }: ScreenProps<"UpcomingPayments">) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const canPay = useCapability("pay");
  const query = useUpcomingPayments();
  const accountsQuery = useAccounts();
  const [accountId, setAccountId] = useState(route.params?.accountId);
  const { items = [], accounts: projections = [] } = query.data ?? {};
  const projection = projections.find((item) => item.accountId === accountId) ?? projections[0];
  const payingAccounts = projections.flatMap(
    (item) => accountsQuery.data?.find(({ id }) => id === item.accountId) ?? [],
  );
  const hasSeveralAccounts = payingAccounts.length > 1;
  // With large text one chip fills the width, so a scroller would hide the other accounts.
  const AccountChips = useCompactLayout() ? ChipGroup : ChipScroller;

  function findAccountName(id: string | null): string | undefined {
    const account = payingAccounts.find((item) => item.id === id);
    return hasSeveralAccounts && account ? getAccountName(account, t) : undefined;
  }

  const header = projection && (
    <>
      {hasSeveralAccounts && (
        <AccountChips>
          {payingAccounts.map((account) => (
            <Chip
              key={account.id}
              label={getAccountLabel(account, t)}
              isSelected={account.id === projection.accountId}
              onPress={() => setAccountId(account.id)}
            />
          ))}
        </AccountChips>
      )}
      <ProjectionCard projection={projection} />
      <ShortfallBanner projection={projection} />
      <LoadError query={accountsQuery} title={t("accounts.home.accounts")} />
    </>
  );
  const scheduleAction = {
    label: t("upcoming.schedule"),
    onPress: () => navigation.navigate("TransferForm", { timing: "monthly" }),
  };
  return (
    <ListScreen
      query={{ ...query, data: query.data?.items }}
      otherQueries={[accountsQuery]}
      header={header}
      getKey={(payment) => getPaymentKey(payment, items)}
      getGroupTitle={(payment) => formatDay(payment.dueDate)}
      renderItem={(payment) => (
        <UpcomingRow payment={payment} detail={findAccountName(payment.accountId)} />
      )}
      empty={
        <EmptyState
          icon="calendar-clear-outline"
          title={t("upcoming.emptyTitle")}
          message={t("upcoming.emptyMessage")}
          action={canPay ? scheduleAction : undefined}
        />
      }
    />
  );
}
