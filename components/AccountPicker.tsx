import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getAccountLabel } from "@/lib/accounts/names";
import type { Account } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { OptionSheet } from "./OptionSheet";

interface AccountPickerProps {
  label: string;
  accounts: Account[];
  accountId: string | undefined;
  onChange: (accountId: string) => void;
}

export function AccountPicker({ label, accounts, accountId, onChange }: AccountPickerProps) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const options = accounts.map((account) => ({
    value: account.id,
    title: getAccountLabel(account, t),
    subtitle: t("common.available", { amount: formatBalance(account.available, account.currency) }),
    leading: <IconTile currency={account.currency} />,
  }));
  const selected = options.find((option) => option.value === accountId);

  return (
    <Card flush>
      <ListRow
        aria-label={[label, selected?.title, selected?.subtitle].filter(Boolean).join(", ")}
        title={selected?.title ?? label}
        subtitle={selected?.subtitle ?? t("common.select")}
        leading={selected?.leading}
        icon="wallet-outline"
        trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={accountId}
        onChange={onChange}
      />
    </Card>
  );
}
