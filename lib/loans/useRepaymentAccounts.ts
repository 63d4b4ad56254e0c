import { useAccounts } from "@/lib/accounts/useAccounts";

/** The accounts from which the user may pay an installment. */
export function useRepaymentAccounts() {
  const query = useAccounts();
  const data = query.data?.filter((account) => account.canInitiate && account.currency === "TRY");
  return { ...query, data };
}

export function useCanRepay(): boolean {
  return Boolean(useRepaymentAccounts().data?.length);
}
