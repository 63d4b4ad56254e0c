import { useLiraAccounts } from "@/lib/accounts/useLiraAccounts";

export function useCanRepay(): boolean {
  return Boolean(useLiraAccounts().data?.length);
}
