import type { ScreenProps } from "@/app/navigation/definitions";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SigningRuleForm } from "@/components/company/SigningRuleForm";
import { useAccount } from "@/lib/accounts/useAccount";
import { useSigningRules } from "@/lib/company/changes";

export function SigningRuleEditScreen({ route }: ScreenProps<"SigningRuleEdit">) {
  const { accountId } = route.params;
  const account = useAccount(accountId);
  const rules = useSigningRules();
  const rule = rules.data?.find((item) => item.accountId === accountId);
  if (rule && account.data) return <SigningRuleForm rule={rule} account={account.data} />;
  return (
    <Screen queries={[rules, account]}>
      <QueryView<unknown> query={rules.data ? account : rules}>{() => null}</QueryView>
    </Screen>
  );
}
