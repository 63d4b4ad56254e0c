import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { LoadError } from "@/components/accounts/LoadError";
import { useAccount } from "@/lib/accounts/useAccount";
import type { Schemas } from "@/lib/api/types";
import { useApiPages } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";

export function AccountHoldsScreen({ navigation, route }: ScreenProps<"AccountHolds">) {
  const { t } = useTranslation();
  const { formatBalance, formatRecentTime } = useFormat();
  const { accountId } = route.params;
  const account = useAccount(accountId);
  const currency = account.data?.currency;
  const holds = useApiPages("/accounts/{id}/holds", { path: { id: accountId } });

  function renderHold({ subjectType, subjectId, ...hold }: Schemas["HoldResponse"]) {
    const isTransfer = subjectType === "transfer";
    const reason = isTransfer || subjectType === "qr_session" ? subjectType : "other";
    const openTransfer = () => navigation.navigate("TransferReceipt", { transferId: subjectId });
    return (
      <ListRow
        icon={isTransfer ? "time-outline" : "lock-closed-outline"}
        tone="warning"
        title={hold.counterparty}
        subtitle={t(`accounts.holds.${reason}`)}
        value={currency && formatBalance(hold.amount, currency)}
        valueCaption={formatRecentTime(hold.createdAt)}
        onPress={isTransfer ? openTransfer : undefined}
      />
    );
  }

  return (
    <ListScreen
      query={holds}
      getKey={(hold) => hold.id}
      renderItem={renderHold}
      header={
        holds.data?.length ? (
          <>
            <LoadError query={account} />
            <Banner message={t("accounts.holds.explanation")} />
          </>
        ) : null
      }
      empty={
        <EmptyState
          icon="lock-open-outline"
          title={t("accounts.holds.emptyTitle")}
          message={t("accounts.holds.emptyMessage")}
        />
      }
    />
  );
}
