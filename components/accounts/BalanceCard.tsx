import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, Divider } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { LargeAmount } from "@/components/LargeAmount";
import { Overline } from "@/components/Overline";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Account } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { space } from "@/styles/tokens";
import { Decimal } from "@/utils/money";

import { IbanRow } from "./IbanRow";

export function BalanceCard({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const navigation = useNavigation();
  const isCompact = useCompactLayout();
  const { currency } = account;
  const blockedText = t("accounts.detail.blocked", {
    amount: formatBalance(account.blocked, currency),
  });

  return (
    <Card flush style={styles.card}>
      <Overline>{t("accounts.detail.balance")}</Overline>
      <LargeAmount amount={account.balance} currency={currency} isBalance />
      {account.type !== "participation" && (
        <Row spread style={styles.amounts}>
          <Text variant="caption" color="textMuted">
            {t("common.available", { amount: formatBalance(account.available, currency) })}
          </Text>
          {new Decimal(account.blocked).isZero() ? (
            <Text variant="caption" color="textMuted">
              {blockedText}
            </Text>
          ) : (
            <Touchable
              onPress={() => navigation.navigate("AccountHolds", { accountId: account.id })}
              style={[styles.holdsButton, isCompact && styles.compactHoldsButton]}
            >
              <Text variant="captionStrong" color="primary">
                {blockedText}
              </Text>
              <Icon name="chevron-forward" size={14} color="primary" />
            </Touchable>
          )}
        </Row>
      )}
      <Divider />
      <IbanRow iban={account.iban} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingTop: space.lg },
  amounts: { paddingTop: space.xs, paddingBottom: space.md, rowGap: space.xs },
  // The touch target overlaps its neighbours, so that it does not make the row taller.
  holdsButton: { marginVertical: -space.md, flexDirection: "row", alignItems: "center", gap: 2 },
  compactHoldsButton: { marginVertical: 0 },
});
