import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import { useHolderName } from "@/lib/accounts/names";
import type { StatementFilter } from "@/lib/accounts/statementFilter";
import type { Account } from "@/lib/api/types";
import { useIsOffline } from "@/lib/network";
import { useDevice } from "@/lib/services";
import { showToast } from "@/lib/toast";
import { formatIban } from "@/utils/iban";

export function AccountActions({ account, filter }: { account: Account; filter: StatementFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share } = useDevice();
  const holderName = useHolderName();
  const isOffline = useIsOffline();
  const accountId = account.id;
  const isParticipation = account.type === "participation";

  function shareIban() {
    const text = [holderName, t("accounts.bankName"), formatIban(account.iban)].join("\n");
    share.shareText(text).catch(() => showToast(t("accounts.shareFailed"), "negative"));
  }

  return (
    <ChipScroller>
      {account.canInitiate && (
        <Chip
          icon="paper-plane-outline"
          label={t("accounts.home.send")}
          disabled={isOffline}
          onPress={() => navigation.navigate("TransferForm", { fromAccountId: accountId })}
        />
      )}
      {account.canInitiate && account.currency !== "TRY" && (
        <Chip
          icon="repeat-outline"
          label={t("accounts.home.trade")}
          disabled={isOffline}
          onPress={() => navigation.navigate("Trade", { toAccountId: accountId })}
        />
      )}
      {isParticipation && (
        <Chip
          icon="leaf-outline"
          label={t("accounts.kinds.profit_share")}
          onPress={() => navigation.navigate("ParticipationDetail", { accountId }, { pop: true })}
        />
      )}
      {!isParticipation && account.status === "open" && (
        <Chip icon="share-outline" label={t("common.share")} onPress={shareIban} />
      )}
      <Chip
        icon="document-text-outline"
        label={t("accounts.detail.statement")}
        onPress={() => navigation.navigate("StatementExport", { accountId, filter })}
      />
    </ChipScroller>
  );
}
