import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { getAccountLabel } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Account } from "@/lib/api/types";
import { type SigningRule, useSigningRules } from "@/lib/company/changes";
import { useFormat } from "@/lib/i18n/useFormat";
import { showHelp } from "@/lib/support/help";

export function SigningRulesScreen({ navigation }: ScreenProps<"SigningRules">) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const query = useSigningRules();
  const accounts = useAccounts();

  function renderRule(account: Account, rules: SigningRule[]) {
    const rule = rules.find(({ accountId }) => accountId === account.id);
    if (!rule || account.type === "participation") return null;
    const threshold = rule.dualApprovalThreshold;
    return (
      <ListRow
        key={account.id}
        leading={<IconTile currency={account.currency} />}
        title={getAccountLabel(account, t)}
        subtitle={
          threshold === null
            ? t("company.rules.single")
            : t("company.rules.dual", { amount: formatMoney(threshold, account.currency) })
        }
        valueCaption={
          rule.pendingChangeId ? (
            <Badge tone="warning" label={t("approvals.statuses.pending")} />
          ) : undefined
        }
        onPress={() => navigation.navigate("SigningRuleEdit", { accountId: account.id })}
      />
    );
  }

  return (
    <Screen queries={[query, accounts]}>
      <QueryView query={query}>
        {(rules) =>
          rules.length === 0 ? (
            <EmptyState
              icon="wallet-outline"
              title={t("company.rules.emptyTitle")}
              message={t("company.rules.emptyMessage")}
              action={{ label: t("support.help.open"), onPress: showHelp }}
            />
          ) : (
            <>
              <Text variant="secondary" color="textMuted">
                {t("company.rules.introduction")}
              </Text>
              <QueryView query={accounts}>
                {(items) => <ListCard>{items.map((item) => renderRule(item, rules))}</ListCard>}
              </QueryView>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
