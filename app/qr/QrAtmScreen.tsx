import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { ListCard } from "@/components/Card";
import { DiscardGuard } from "@/components/DiscardGuard";
import { LargeAmount } from "@/components/LargeAmount";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { PaymentDetails } from "@/components/cards/PaymentDetails";
import { AtmForm, type AtmFormValues } from "@/components/qr/AtmForm";
import { SessionFooter } from "@/components/qr/SessionFooter";
import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useLiraAccounts } from "@/lib/cards/useLiraAccounts";
import { useFormat } from "@/lib/i18n/useFormat";
import { isOutcomeUnknown } from "@/lib/moneyActions/useMoneyAction";
import { useStepBack } from "@/lib/navigation";
import { type QrSession, useQrConfirmation, useQrSession } from "@/lib/qr/useQrSession";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";

type AtmOrder = Schemas["AtmConfirmationRequest"];

export function QrAtmScreen({ route }: ScreenProps<"QrAtm">) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const query = useQrSession(route.params.sessionId);
  const accounts = useLiraAccounts();
  const [accountId, setAccountId] = useState<string>();
  const account = accounts.data?.find((item) => item.id === accountId) ?? accounts.data?.[0];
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
    <SessionFooter
      session={query.data}
      label={t("common.continue")}
      onPress={form.handleSubmit(reviewOrder)}
    />
  );
  return (
    <Screen queries={[query, accounts]} footer={footer}>
      <QueryView query={query}>
        {({ name, terminalId, acceptsDeposit }) => (
          <>
            <ListCard>
              <ListRow
                icon="cash-outline"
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
      <DiscardGuard hasInput={form.formState.isDirty} />
    </Screen>
  );
}

interface AtmReviewProps {
  session: QrSession;
  order: AtmOrder;
  onBack: () => void;
}

function AtmReview({ session, order, onBack }: AtmReviewProps) {
  const { t } = useTranslation();
  const api = useApi();
  const action = useQrConfirmation(session.id, (params, body: AtmOrder) =>
    getData(api.POST("/qr/sessions/{id}/cash", { params, body })),
  );
  useStepBack(action.status === "idle", onBack);

  if (isOutcomeUnknown(action)) return <UnknownOutcome action={action} />;
  return (
    <Screen
      footer={
        <SessionFooter
          session={session}
          action={action}
          label={t(`qr.atm.${order.kind}.confirm`)}
          onPress={() => action.submit(order)}
        />
      }
    >
      <Row spread>
        <LargeAmount amount={order.amount} currency="TRY" />
        <Badge tone="info" label={t(`qr.atm.${order.kind}.action`)} />
      </Row>
      <PaymentDetails
        counterparty={{ label: t("qr.atm.name"), value: session.name }}
        accountId={order.accountId}
      />
      {order.kind === "atm_withdraw" && (
        <Banner
          tone="warning"
          icon="shield-checkmark-outline"
          message={t("qr.atm.presenceWarning")}
        />
      )}
    </Screen>
  );
}
