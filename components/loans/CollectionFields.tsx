import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AccountPicker } from "@/components/AccountPicker";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { SwitchRow } from "@/components/SwitchRow";
import { Text } from "@/components/Text";
import type { Account } from "@/lib/api/types";
import { space } from "@/styles/tokens";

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
          isOn={accountId !== null}
          onChange={(isOn) => onChange(isOn ? firstAccount.id : null)}
        />
        <Text variant="caption" color="textMuted" style={styles.explanation}>
          {t("loans.collection.explanation")}
        </Text>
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

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
