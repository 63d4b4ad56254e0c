import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { ActionTiles } from "@/components/ActionTiles";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { useAccountHeader } from "@/components/accounts/useAccountHeader";
import { PayoutRow } from "@/components/participation/PayoutRow";
import { TermCard } from "@/components/participation/TermCard";
import { TermWorking } from "@/components/participation/TermWorking";
import { UnitValueCard } from "@/components/participation/UnitValueCard";
import { useAccount } from "@/lib/accounts/useAccount";
import { useApiPages } from "@/lib/api/useApiPages";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import type { ParticipationTerm } from "@/lib/participation/labels";
import { useCapability } from "@/lib/policies/capabilities";

export function ParticipationDetailScreen({
  navigation,
  route,
}: ScreenProps<"ParticipationDetail">) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { accountId } = route.params;
  const path = { id: accountId };
  const query = useApiQuery("/accounts/{id}/participation", { path });
  const payouts = useApiPages("/accounts/{id}/participation/payouts", { path });
  const canManageAccounts = useCapability("manage_accounts");
  const isOffline = useIsOffline();
  // The term outlasts `isOpen`, so that the sheet keeps its content while it fades out.
  const [working, setWorking] = useState<{ term?: ParticipationTerm; isOpen: boolean }>({
    isOpen: false,
  });
  useAccountHeader(useAccount(accountId).data);

  const detail = query.data;
  if (!detail) {
    return (
      <Screen queries={[query]}>
        <QueryView query={query} skeleton={<AmountCardSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const { currency, currentTerm, id: participationId } = detail;
  const isRunning = detail.status === "open";
  const showWorking = (term: ParticipationTerm) => setWorking({ term, isOpen: true });
  const header = (
    <>
      {isRunning ? (
        <TermCard detail={detail} />
      ) : (
        <Banner message={t("accounts.detail.closedNotice")} />
      )}
      <ActionTiles
        actions={[
          {
            icon: "list-outline",
            label: t("participation.detail.activity"),
            onPress: () => navigation.navigate("AccountDetail", { accountId }),
          },
          isRunning && {
            icon: "calculator-outline",
            label: t("participation.detail.working"),
            onPress: () => showWorking(currentTerm),
          },
          isRunning &&
            canManageAccounts && {
              icon: "exit-outline",
              label: t("participation.detail.withdraw"),
              disabled: isOffline,
              onPress: () =>
                navigation.navigate("ParticipationWithdrawal", { accountId, participationId }),
            },
        ]}
      />
      {isRunning && <UnitValueCard points={detail.unitValues} />}
    </>
  );
  return (
    <>
      <ListScreen
        query={payouts}
        otherQueries={[query]}
        header={header}
        getKey={(term) => term.id}
        getGroupTitle={() => t("participation.detail.payouts")}
        renderItem={(term) => (
          <PayoutRow term={term} currency={currency} onPress={() => showWorking(term)} />
        )}
        empty={
          <EmptyState
            icon="leaf-outline"
            title={t("participation.detail.noPayoutsTitle")}
            message={t("participation.detail.noPayoutsMessage", {
              date: formatDate(currentTerm.maturityDate, "longDate"),
            })}
          />
        }
      />
      <BottomSheet
        title={t("participation.working.title")}
        isOpen={working.isOpen}
        onClose={() => setWorking({ ...working, isOpen: false })}
      >
        {working.term && <TermWorking term={working.term} currency={currency} />}
      </BottomSheet>
    </>
  );
}
