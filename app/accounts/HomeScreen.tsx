import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionTiles } from "@/components/ActionTiles";
import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Avatar } from "@/components/profile/Avatar";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { getAccountName } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import { useCapability } from "@/lib/policies/capabilities";
import { useUser } from "@/lib/session/store";
import { abbreviateIban } from "@/utils/iban";

export function HomeScreen() {
  const { t } = useTranslation();
  const { formatBalance } = useFormat();
  const navigation = useNavigation();
  const user = useUser();
  const accounts = useAccounts();
  const disabled = useIsOffline();
  const canPay = useCapability("pay");
  const canManageAccounts = useCapability("manage_accounts");
  if (!user) return null;

  const header = (
    <Row gap="md">
      <Avatar user={user} />
      <Stack fill>
        <Text variant="caption" color="textMuted">
          {t("accounts.home.greetings.day")}
        </Text>
        <Text variant="section">{user.name}</Text>
      </Stack>
    </Row>
  );
  return (
    <Screen header={header} queries={[accounts]}>
      <ActionTiles
        actions={[
          canPay && {
            icon: "paper-plane-outline",
            label: t("accounts.home.send"),
            disabled,
            onPress: () => navigation.navigate("TransferForm"),
          },
          canPay && {
            icon: "qr-code-outline",
            label: t("accounts.home.qr"),
            disabled,
            onPress: () => navigation.navigate("QrScan"),
          },
          canPay && {
            icon: "repeat-outline",
            label: t("accounts.home.trade"),
            disabled,
            onPress: () => navigation.navigate("Trade"),
          },
          canManageAccounts && {
            icon: "add-outline",
            label: t("accounts.home.openAccount"),
            disabled,
            onPress: () => navigation.navigate("OpenAccount"),
          },
        ]}
      />
      <QueryView query={accounts}>
        {(items) => (
          <ListCard
            title={t("accounts.home.accounts")}
            onSeeAll={() => navigation.navigate("Accounts")}
          >
            {items.map((account) => (
              <ListRow
                key={account.id}
                leading={<IconTile currency={account.currency} />}
                title={getAccountName(account, t)}
                subtitle={abbreviateIban(account.iban)}
                value={formatBalance(account.balance, account.currency)}
                onPress={() => navigation.navigate("AccountDetail", { accountId: account.id })}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Screen>
  );
}
