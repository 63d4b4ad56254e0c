import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountOpened } from "@/components/accounts/AccountOpened";
import { Button } from "@/components/Button";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { useApiQuery } from "@/lib/api/useApiQuery";

export function ParticipationResultScreen({
  navigation,
  route,
}: ScreenProps<"ParticipationResult">) {
  const { t } = useTranslation();
  const query = useApiQuery("/participations/{id}", { path: { id: route.params.participationId } });
  if (query.data?.status === "open" && query.data.accountId) {
    return <AccountOpened accountId={query.data.accountId} />;
  }

  return (
    <Screen
      queries={[query]}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      <QueryView query={query}>
        {({ payoutAmount, currency }) =>
          // After a restart, the cached draft is here until its refresh arrives.
          payoutAmount === null ? (
            <SkeletonList />
          ) : (
            <ResultHeader
              title={t("participation.result.withdrawnTitle")}
              message={t("participation.result.withdrawnMessage")}
            >
              <LargeAmount amount={payoutAmount} currency={currency} />
            </ResultHeader>
          )
        }
      </QueryView>
    </Screen>
  );
}
