import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { getAccountLabel } from "@/lib/accounts/names";
import type { Account } from "@/lib/api/types";
import type { PermissionGrant } from "@/lib/company/users";
import { useFormat } from "@/lib/i18n/useFormat";
import { Decimal } from "@/utils/money";

interface PermissionListProps {
  grants: PermissionGrant[];
  accounts: Account[];
}

/** Lists a user's permissions on each account as sentences. */
export function PermissionList({ grants, accounts }: PermissionListProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  function formatGrant(grant: PermissionGrant, { currency }: Account): string {
    const { canInitiate, canApprove, perTxLimit = "0", dailyLimit, approvalLimit } = grant;
    const lines: string[] = [];
    if (canInitiate && new Decimal(perTxLimit).isZero()) {
      lines.push(t("company.grants.preparesOnly"));
    } else if (canInitiate) {
      lines.push(t("company.grants.paysUpTo", { amount: formatMoney(perTxLimit, currency) }));
    }
    if (dailyLimit) {
      lines.push(t("company.grants.dailyLimit", { amount: formatMoney(dailyLimit, currency) }));
    }
    if (canApprove && approvalLimit) {
      lines.push(
        t("company.grants.approvesUpTo", { amount: formatMoney(approvalLimit, currency) }),
      );
    } else if (canApprove) {
      lines.push(t("company.grants.approves"));
    }
    return lines.join("\n") || t("company.grants.viewsOnly");
  }

  return (
    <ListCard title={t("company.grants.title")}>
      {grants.length === 0 ? (
        <ListRow icon="eye-off-outline" title={t("company.grants.none")} />
      ) : null}
      {accounts.map((account) => {
        const grant = grants.find((item) => item.accountId === account.id);
        return grant ? (
          <ListRow
            key={account.id}
            leading={<IconTile currency={account.currency} />}
            title={getAccountLabel(account, t)}
            subtitle={formatGrant(grant, account)}
          />
        ) : null;
      })}
    </ListCard>
  );
}
