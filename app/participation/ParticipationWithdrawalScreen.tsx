import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { ErrorBanner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { FieldFrame } from "@/components/TextField";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { WithdrawalCost } from "@/components/participation/WithdrawalCost";
import { useAccount } from "@/lib/accounts/useAccount";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { getData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";
import { useParticipationAction } from "@/lib/participation/useParticipationAction";
import { useApi } from "@/lib/services";

const WITHDRAWAL_PATH = "/accounts/{id}/participation/withdrawal";

export function ParticipationWithdrawalScreen({
  navigation,
  route,
}: ScreenProps<"ParticipationWithdrawal">) {
  const { t } = useTranslation();
  const api = useApi();
  const { accountId, participationId } = route.params;
  const path = { id: accountId };
  const quote = useApiQuery(WITHDRAWAL_PATH, { path });
  const currency = useAccount(accountId).data?.currency;
  const accounts = useAccounts();
  const targets = (accounts.data ?? []).filter(
    (account) => account.type !== "participation" && account.currency === currency,
  );
  const [targetId, setTargetId] = useState<string>();
  const target = targets.find((account) => account.id === targetId) ?? targets[0];

  const withdrawal = useParticipationAction(
    participationId,
    (header, body: Schemas["WithdrawalRequest"]) =>
      getData(api.POST(WITHDRAWAL_PATH, { params: { header, path }, body })).catch((error) => {
        if (hasErrorCode(error, "participation_withdrawal_changed")) void quote.refresh();
        throw error;
      }),
  );
  if (isOutcomeUnknown(withdrawal)) return <UnknownOutcome action={withdrawal} />;

  const payoutAmount = quote.data?.payoutAmount;
  const footer = payoutAmount && target && (
    <>
      <ErrorBanner error={withdrawal.error} />
      <MoneyButton
        label={t("participation.withdrawal.confirm")}
        isLoading={withdrawal.status === "submitting"}
        onPress={() => withdrawal.submit({ toAccountId: target.id, payoutAmount })}
      />
    </>
  );
  return (
    <Screen queries={[quote, accounts]} footer={footer}>
      <QueryView query={quote} skeleton={<AmountCardSkeleton />}>
        {(data) => currency && <WithdrawalCost quote={data} currency={currency} />}
      </QueryView>
      <QueryView query={accounts}>
        {() =>
          target ? (
            <FieldFrame label={t("participation.withdrawal.target")}>
              <AccountPicker
                label={t("participation.withdrawal.target")}
                accounts={targets}
                accountId={target.id}
                onChange={setTargetId}
              />
            </FieldFrame>
          ) : (
            <EmptyState
              icon="wallet-outline"
              title={t("participation.form.noSourceTitle")}
              message={t("participation.withdrawal.noTargetMessage")}
              action={{
                label: t("accounts.open.title"),
                onPress: () => navigation.navigate("OpenAccount", { currency }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
