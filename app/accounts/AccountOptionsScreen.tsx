import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { ListCard } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { CloseAccountSheet } from "@/components/accounts/CloseAccountSheet";
import { RenameAccountSheet } from "@/components/accounts/RenameAccountSheet";
import { getAccountName, useHolderName } from "@/lib/accounts/names";
import { type AccountDetail, useAccount } from "@/lib/accounts/useAccount";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";
import { formatIban } from "@/utils/iban";

export function AccountOptionsScreen({ route }: ScreenProps<"AccountOptions">) {
  const { t } = useTranslation();
  const query = useAccount(route.params.accountId);
  const canManageAccounts = useCapability("manage_accounts");
  return (
    <Screen queries={[query]}>
      <QueryView query={query}>
        {(account) => (
          <>
            {account.status === "closed" && <Banner message={t("accounts.detail.closedNotice")} />}
            <AccountDetails account={account} />
            {canManageAccounts && <ManagementRows account={account} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function AccountDetails({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const holderName = useHolderName();
  const { currency, perTxLimit } = account;
  return (
    <DetailList
      details={[
        { label: t("accounts.rename.name"), value: getAccountName(account, t) },
        { label: t("accounts.detail.holder"), value: holderName },
        { label: "IBAN", value: formatIban(account.iban) },
        { label: t("accounts.detail.currency"), value: t(`common.currencyNames.${currency}`) },
        { label: t("accounts.detail.branch"), value: account.branchName },
        { label: t("accounts.detail.openedAt"), value: formatDate(account.openedAt, "longDate") },
        {
          label: t("accounts.detail.limit"),
          value: account.canInitiate && perTxLimit && formatMoney(perTxLimit, currency),
        },
      ]}
    />
  );
}

function ManagementRows({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<"rename" | "close" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListCard>
        <ListRow
          icon="create-outline"
          title={t("accounts.rename.title")}
          disabled={isOffline}
          onPress={() => setOpenSheet("rename")}
        />
        {account.status === "open" && account.type !== "participation" && (
          <ListRow
            leading={<IconTile icon="close-circle-outline" tone="negative" />}
            title={t("accounts.close.title")}
            disabled={isOffline}
            onPress={() => setOpenSheet("close")}
          />
        )}
      </ListCard>
      <RenameAccountSheet account={account} isOpen={openSheet === "rename"} onClose={closeSheet} />
      <CloseAccountSheet account={account} isOpen={openSheet === "close"} onClose={closeSheet} />
    </>
  );
}
