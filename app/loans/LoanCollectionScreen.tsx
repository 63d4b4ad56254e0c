import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { CollectionFields } from "@/components/loans/CollectionFields";
import { LoanRow } from "@/components/loans/LoanRow";
import { useLiraAccounts } from "@/lib/accounts/useLiraAccounts";
import { useAction } from "@/lib/api/useAction";
import { useFormat } from "@/lib/i18n/useFormat";
import { useLoan } from "@/lib/loans/queries";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

export function LoanCollectionScreen({ navigation, route }: ScreenProps<"LoanCollection">) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const api = useApi();
  const { loanId } = route.params;
  const loanQuery = useLoan(loanId);
  const accountsQuery = useLiraAccounts();
  const [chosenAccountId, setChosenAccountId] = useState<string | null>();

  function getAccountId(): string | null {
    if (chosenAccountId !== undefined) return chosenAccountId;
    if (loanQuery.data?.collectionStatus === "off") return null;
    return loanQuery.data?.collectionAccountId ?? accountsQuery.data?.[0]?.id ?? null;
  }

  const accountId = getAccountId();
  const saving = useAction(async () => {
    await api.PUT("/loans/{id}/collection", {
      params: { path: { id: loanId } },
      body: { accountId },
    });
    showToast(t(accountId ? "loans.collection.started" : "loans.collection.stopped"));
    navigation.goBack();
  });

  const footer = loanQuery.data && Boolean(accountsQuery.data?.length) && (
    <>
      <ErrorBanner error={saving.error} />
      <MoneyButton label={t("common.save")} isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );
  return (
    <Screen queries={[loanQuery, accountsQuery]} footer={footer}>
      <QueryView query={loanQuery}>
        {(loan) => (
          <>
            <Card flush>
              <LoanRow loan={loan} />
            </Card>
            <QueryView query={accountsQuery}>
              {(accounts) => (
                <CollectionFields
                  accounts={accounts}
                  accountId={accountId}
                  onChange={setChosenAccountId}
                />
              )}
            </QueryView>
            {accountId !== null && loan.isOverdue && (
              <Banner
                tone="warning"
                message={t("loans.collection.arrears", {
                  amount: formatMoney(loan.overdueAmount, "TRY"),
                })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
