import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { DetailList } from "@/components/DetailList";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { AccountOpened } from "@/components/accounts/AccountOpened";
import { getAccountName } from "@/lib/accounts/names";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { formatIban } from "@/utils/iban";

export function ParticipationResultScreen({
  navigation,
  route,
}: ScreenProps<"ParticipationResult">) {
  const { t } = useTranslation();
  const query = useApiQuery("/participations/{id}", { path: { id: route.params.participationId } });
  const target = useAccounts().data?.find((account) => account.id === query.data?.toAccountId);
  if (query.data?.status === "open" && query.data.accountId) {
    return <AccountOpened accountId={query.data.accountId} />;
  }

  return (
    <Screen
      queries={[query]}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {({ payoutAmount, currency }) =>
          payoutAmount === null ? (
            <ResultSkeleton />
          ) : (
            <>
              <ResultHeader
                title={t("participation.result.withdrawnTitle")}
                message={t("participation.result.withdrawnMessage")}
              >
                <LargeAmount amount={payoutAmount} currency={currency} />
              </ResultHeader>
              {target && (
                <DetailList
                  details={[
                    { label: t("common.account"), value: getAccountName(target, t) },
                    { label: "IBAN", value: formatIban(target.iban) },
                  ]}
                />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
