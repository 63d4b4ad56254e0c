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
import { Skeleton, SkeletonList } from "@/components/Skeleton";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { useAccountHeader } from "@/components/accounts/useAccountHeader";
import { MaturityInstructionCard } from "@/components/participation/MaturityInstructionCard";
import { PayoutRow } from "@/components/participation/PayoutRow";
import { TermBreakdown } from "@/components/participation/TermBreakdown";
import { TermCard } from "@/components/participation/TermCard";
import { UnitValueCard } from "@/components/participation/UnitValueCard";
import { useAccount } from "@/lib/accounts/useAccount";
import { useApiPages } from "@/lib/api/useApiPages";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";
import type { ParticipationTerm } from "@/lib/participation/labels";
import { useCapability } from "@/lib/policies/capabilities";

const SKELETON = (
  <>
    <AmountCardSkeleton />
    <Skeleton height={72} />
    <SkeletonList />
  </>
);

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
  // `term` stays set after closing, so that the sheet keeps its content while it fades out.
  const [breakdown, setBreakdown] = useState<{ term?: ParticipationTerm; isOpen: boolean }>({
    isOpen: false,
  });
  useAccountHeader(useAccount(accountId).data);

  const detail = query.data;
  if (!detail) {
    return (
      <Screen queries={[query]}>
        <QueryView query={query} skeleton={SKELETON}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const { currency, currentTerm, id: participationId } = detail;
  const isActive = detail.status === "open";
  const showBreakdown = (term: ParticipationTerm) => setBreakdown({ term, isOpen: true });
  const openStatement = () => navigation.navigate("AccountDetail", { accountId });
  const header = isActive ? (
    <>
      <TermCard detail={detail} />
      <ActionTiles
        actions={[
          {
            icon: "list-outline",
            label: t("participation.detail.activity"),
            onPress: openStatement,
          },
          {
            icon: "calculator-outline",
            label: t("participation.detail.breakdown"),
            onPress: () => showBreakdown(currentTerm),
          },
          canManageAccounts && {
            icon: "exit-outline",
            label: t("participation.detail.withdraw"),
            disabled: isOffline,
            onPress: () =>
              navigation.navigate("ParticipationWithdrawal", { accountId, participationId }),
          },
        ]}
      />
      <MaturityInstructionCard accountId={accountId} detail={detail} />
      <UnitValueCard points={detail.unitValues} />
    </>
  ) : (
    <Banner
      message={t("accounts.detail.closedNotice")}
      action={{ label: t("participation.detail.activity"), onPress: openStatement }}
    />
  );
  return (
    <>
      <ListScreen
        initialRowCount={2}
        query={payouts}
        otherQueries={[query]}
        header={header}
        getKey={(term) => term.id}
        getGroupTitle={() => t("participation.detail.payouts")}
        renderItem={(term) => (
          <PayoutRow term={term} currency={currency} onPress={() => showBreakdown(term)} />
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
        title={t("participation.breakdown.title")}
        isOpen={breakdown.isOpen}
        onClose={() => setBreakdown({ ...breakdown, isOpen: false })}
      >
        {breakdown.term && <TermBreakdown term={breakdown.term} currency={currency} />}
      </BottomSheet>
    </>
  );
}
