import type { ScreenProps } from "@/app/navigation/definitions";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { UserForm } from "@/components/company/UserForm";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Query } from "@/lib/api/useApiQuery";
import { useCompanyUser } from "@/lib/company/users";

export function CompanyUserAddScreen() {
  const accounts = useAccounts();
  return accounts.data ? (
    <UserForm accounts={accounts.data} />
  ) : (
    <FormPlaceholder query={accounts} />
  );
}

export function CompanyUserEditScreen({ route }: ScreenProps<"CompanyUserEdit">) {
  const accounts = useAccounts();
  const user = useCompanyUser(route.params.userId);
  if (accounts.data && user.data) return <UserForm user={user.data} accounts={accounts.data} />;
  return <FormPlaceholder query={user.data ? accounts : user} />;
}

function FormPlaceholder({ query }: { query: Query<unknown> }) {
  return (
    <Screen queries={[query]}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
