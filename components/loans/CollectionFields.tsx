import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { SwitchRow } from "@/components/SwitchRow";
import type { Account } from "@/lib/api/types";

interface CollectionFieldsProps {
  accounts: Account[];
  /** Null turns collection off. */
  accountId: string | null;
  onChange: (accountId: string | null) => void;
}

export function CollectionFields({ accounts, accountId, onChange }: CollectionFieldsProps) {
  const { t } = useTranslation();
  const [firstAccount] = accounts;
  if (!firstAccount) return <Banner message={t("loans.repayment.noAccount")} />;
  return (
    <>
      <Card flush>
        <SwitchRow
          title={t("loans.collection.switch")}
          subtitle={t("loans.collection.explanation")}
          isOn={accountId !== null}
          onChange={(isOn) => onChange(isOn ? firstAccount.id : null)}
        />
      </Card>
      {accountId !== null && (
        <AccountPicker
          label={t("loans.repayment.account")}
          accounts={accounts}
          accountId={accountId}
          onChange={onChange}
        />
      )}
    </>
  );
}
