import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountOpened } from "@/components/accounts/AccountOpened";

export function AccountOpenedScreen({ route }: ScreenProps<"AccountOpened">) {
  return <AccountOpened accountId={route.params.accountId} />;
}
