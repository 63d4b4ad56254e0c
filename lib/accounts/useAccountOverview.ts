import type { Account, Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import { Decimal } from "@/utils/money";

import { useAccounts } from "./useAccounts";

export interface AccountOverview extends Account {
  valueInTry?: string;
  daysToMaturity?: number;
}

export function useAssets(period: Schemas["AssetPeriod"] = "month") {
  return useApiQuery("/assets", { query: { period } }, { keepPreviousData: true });
}

/** Returns the open accounts, with `valueInTry` and `daysToMaturity` once their queries resolve. */
export function useAccountOverview(): Query<AccountOverview[]> {
  const accounts = useAccounts();
  const assets = useAssets();
  // This is requested even without participation accounts, so that Home's requests are parallel.
  const maturities = useApiQuery("/participation-maturities", {});
  return {
    ...accounts,
    data: accounts.data?.map((account) => ({
      ...account,
      valueInTry: assets.data?.accounts.find((item) => item.accountId === account.id)?.value,
      daysToMaturity: maturities.data?.items.find((item) => item.accountId === account.id)
        ?.daysToMaturity,
    })),
    refresh: () => Promise.all([accounts.refresh(), assets.refresh(), maturities.refresh()]),
  };
}

/** Sorts TRY payment accounts first, then participation, other funded and empty accounts. */
export function sortByPriority(accounts: AccountOverview[]): AccountOverview[] {
  function getRank({ type, currency, balance }: Account): number {
    if (type === "participation") return 1;
    if (currency === "TRY") return 0;
    return new Decimal(balance).isZero() ? 3 : 2;
  }
  return [...accounts].sort((first, second) => getRank(first) - getRank(second));
}
