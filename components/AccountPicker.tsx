import { useTranslation } from "react-i18next";

import { getAccountLabel } from "@/lib/accounts/names";
import type { Account } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";

import { IconTile } from "./IconTile";
import { PickerCard } from "./PickerCard";

interface AccountPickerProps {
  label: string;
  accounts: Account[];
  accountId: string | undefined;
  onChange: (accountId: string) => void;
}

export function useAccountOptions(accounts: AccountPickerProps["accounts"]) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  return accounts.map((account) => ({
    value: account.id,
    title: getAccountLabel(account, t),
    subtitle: t("common.available", { amount: formatBalance(account.available, account.currency) }),
    leading: <IconTile currency={account.currency} />,
  }));
}

export function AccountPicker({ label, accounts, accountId, onChange }: AccountPickerProps) {
  const options = useAccountOptions(accounts);
  return (
    <PickerCard
      label={label}
      icon="wallet-outline"
      options={options}
      value={accountId}
      onChange={onChange}
    />
  );
}
