import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { getAccountLabel, useHolderName } from "@/lib/accounts/names";
import { getToday } from "@/lib/accounts/statementFilter";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useFormat } from "@/lib/i18n/useFormat";
import { openDestination } from "@/lib/navigation";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";
import { getFundingDestination } from "@/lib/upcoming/destinations";
import { type AccountProjection, useUpcomingPayments } from "@/lib/upcoming/queries";

/** Shows the date and amount of `projection.firstShortfall`, or nothing if it is null. */
export function ShortfallBanner({ projection }: { projection: AccountProjection | undefined }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const accounts = useAccounts().data ?? [];
  const projections = useUpcomingPayments().data?.accounts ?? [];
  const holderName = useHolderName();
  const canPay = useCapability("pay");
  const isOffline = useIsOffline();
  const account = accounts.find(({ id }) => id === projection?.accountId);
  const shortfall = projection?.firstShortfall;
  if (!account || !shortfall) return null;

  const destination = getFundingDestination(account, shortfall, accounts, projections, holderName);
  const action = {
    label: t(destination.name === "TransferForm" ? "upcoming.moveMoney" : "upcoming.receiveMoney"),
    onPress: () => openDestination(destination),
  };
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={t(shortfall.date > getToday() ? "upcoming.shortfall" : "upcoming.shortfallToday", {
        date: formatDate(shortfall.date, "weekday"),
        account: getAccountLabel(account, t),
        amount: formatBalance(shortfall.amount, account.currency),
      })}
      action={canPay && !isOffline ? action : undefined}
    />
  );
}
