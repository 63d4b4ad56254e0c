import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { ListCard } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { ListRow } from "@/components/ListRow";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { AtmForm, type AtmFormValues } from "@/components/qr/AtmForm";
import { AtmReview } from "@/components/qr/AtmReview";
import { SessionFooter } from "@/components/qr/SessionFooter";
import { useLiraAccountSelection } from "@/lib/accounts/useLiraAccounts";
import { useFormat } from "@/lib/i18n/useFormat";
import { type AtmOrder, useQrSession } from "@/lib/qr/useQrSession";
import { KIND_TILES } from "@/lib/tiles";
import { parseAmount } from "@/utils/amountInput";

export function QrAtmScreen({ route }: ScreenProps<"QrAtm">) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const query = useQrSession(route.params.sessionId);
  const { accounts, account, setAccountId } = useLiraAccountSelection();
  const form = useForm<AtmFormValues>({
    mode: "onTouched",
    defaultValues: { kind: "atm_withdraw", amount: "" },
  });
  const [order, setOrder] = useState<AtmOrder>();

  function reviewOrder(values: AtmFormValues) {
    const amount = parseAmount(values.amount, language);
    if (account && amount) setOrder({ kind: values.kind, accountId: account.id, amount });
  }

  if (query.data && order) {
    return <AtmReview session={query.data} order={order} onBack={() => setOrder(undefined)} />;
  }
  const footer = query.data && account && (
    <SessionFooter session={query.data}>
      <MoneyButton label={t("common.continue")} onPress={form.handleSubmit(reviewOrder)} />
    </SessionFooter>
  );
  return (
    <Screen queries={[query, accounts]} footer={footer}>
      <QueryView query={query}>
        {({ name, terminalId, acceptsDeposit }) => (
          <>
            <ListCard>
              <ListRow
                {...KIND_TILES.cash_withdrawal}
                title={name}
                subtitle={
                  acceptsDeposit ? t("qr.atm.terminal", { terminalId }) : t("qr.atm.withdrawalOnly")
                }
              />
            </ListCard>
            <QueryView query={accounts}>
              {(items) =>
                account ? (
                  <>
                    <AtmForm form={form} account={account} acceptsDeposit={acceptsDeposit} />
                    <AccountPicker
                      label={t("common.account")}
                      accounts={items}
                      accountId={account.id}
                      onChange={setAccountId}
                    />
                  </>
                ) : (
                  <NoLiraAccount />
                )
              }
            </QueryView>
          </>
        )}
      </QueryView>
      <FormDiscardGuard control={form.control} />
    </Screen>
  );
}
