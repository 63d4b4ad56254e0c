import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { getAccountName } from "@/lib/accounts/names";
import type { Account } from "@/lib/api/types";

/** Puts the account's name and a button for its options in the navigation bar. */
export function useAccountHeader(account: Account | undefined): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountId = account?.id;
  const title = account && getAccountName(account, t);

  useLayoutEffect(() => {
    if (accountId === undefined) return;
    navigation.setOptions({
      title,
      headerRight: () => (
        <IconButton
          icon="ellipsis-horizontal"
          label={t("accounts.detail.options")}
          onPress={() => navigation.navigate("AccountOptions", { accountId })}
        />
      ),
    });
  }, [navigation, accountId, title, t]);
}
