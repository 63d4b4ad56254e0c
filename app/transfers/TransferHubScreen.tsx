import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionTiles } from "@/components/ActionTiles";
import { ListCard } from "@/components/Card";
import { Deferred } from "@/components/Deferred";
import { LargeTitle } from "@/components/LargeTitle";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { SavedShortcuts } from "@/components/saved/SavedShortcuts";
import { RecentRecipients } from "@/components/transfers/RecentRecipients";
import { TransferLinks } from "@/components/transfers/TransferLinks";
import { TransferRow } from "@/components/transfers/TransferRow";
import { useHolderName } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useIsOffline } from "@/lib/network";
import { useSavedTransactions } from "@/lib/saved/useSavedTransactions";
import type { TransferFormParams } from "@/lib/transfers/formValues";
import { buildOwnTransferParams } from "@/lib/transfers/ownAccounts";
import { useRecipients } from "@/lib/transfers/useRecipients";

const LATEST_TRANSFER_COUNT = 3;

export function TransferHubScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabled = useIsOffline();
  const accounts = useAccounts().data ?? [];
  const holderName = useHolderName();
  const saved = useSavedTransactions();
  const recipients = useRecipients();
  const transfers = useApiQuery("/transfers", { query: { limit: LATEST_TRANSFER_COUNT } });
  const sources = accounts.filter((account) => account.canInitiate);
  const ownTransferParams = sources
    .map((source) => buildOwnTransferParams(accounts, source, holderName))
    .find((params) => params !== null);
  const openForm = (params?: TransferFormParams) => navigation.navigate("TransferForm", params);

  return (
    <Screen
      header={<LargeTitle title={t("common.tabs.transfer")} />}
      queries={[transfers, recipients, saved]}
    >
      <Stack gap="sm">
        <MoneyButton
          icon="paper-plane-outline"
          label={t("transfers.form.title")}
          onPress={() => openForm()}
        />
        <ActionTiles
          actions={[
            {
              icon: "at-outline",
              label: t("transfers.recipient.modes.easyAddress"),
              disabled,
              onPress: () => openForm({ recipientMode: "easyAddress" }),
            },
            {
              icon: "qr-code-outline",
              label: t("transfers.hub.qr"),
              disabled,
              onPress: () => navigation.navigate("QrScan"),
            },
            ownTransferParams !== undefined && {
              icon: "swap-horizontal-outline",
              label: t("transfers.hub.ownAccount"),
              disabled,
              onPress: () => openForm(ownTransferParams),
            },
            {
              icon: "calendar-outline",
              label: t("transfers.hub.schedule"),
              disabled,
              onPress: () => openForm({ timing: "monthly" }),
            },
          ]}
        />
      </Stack>
      <RecentRecipients recipients={recipients.data ?? []} />
      <SavedShortcuts />
      <Deferred>
        <QueryView query={transfers}>
          {({ items }) =>
            items.length > 0 && (
              <ListCard
                title={t("transfers.hub.latest")}
                onSeeAll={() => navigation.navigate("TransferHistory")}
              >
                {items.map((transfer) => (
                  <TransferRow key={transfer.id} transfer={transfer} showsDay />
                ))}
              </ListCard>
            )
          }
        </QueryView>
        <TransferLinks />
      </Deferred>
    </Screen>
  );
}
