import { StackActions, useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { DetailList } from "@/components/DetailList";
import { LargeAmount } from "@/components/LargeAmount";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ShareableReceipt, ShareReceiptButton } from "@/components/ShareableReceipt";
import { getAccountLabel, useHolderName } from "@/lib/accounts/names";
import { findReceiptScreen } from "@/lib/accounts/receipts";
import type { StatementLineDetail } from "@/lib/accounts/statementLine";
import { useAccount } from "@/lib/accounts/useAccount";
import type { Account } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { getLineTile } from "@/lib/tiles";
import { getTransferInputs } from "@/lib/transfers/useTransfer";
import { formatIban } from "@/utils/iban";
import { Decimal } from "@/utils/money";

const POLL_MILLISECONDS = 1000;

export function StatementLineScreen({ navigation, route }: ScreenProps<"StatementLine">) {
  const { t } = useTranslation();
  const { accountId, lineId } = route.params;
  const receiptRef = useRef<View>(null);
  const account = useAccount(accountId);
  const line = useApiQuery(
    "/accounts/{id}/statements/{lineId}",
    { path: { id: accountId, lineId } },
    {
      refreshInterval: (data) => (data?.isAwaitingCore ? POLL_MILLISECONDS : 0),
      dedupingInterval: POLL_MILLISECONDS / 2,
    },
  );
  const receiptScreen = line.data && findReceiptScreen(line.data);
  const isOrder = line.data?.subjectType === "gold_order";

  const footer = line.data && (
    <>
      {receiptScreen && (
        <Button
          label={t(isOrder ? "accounts.line.openOrder" : "accounts.line.openReceipt")}
          onPress={() =>
            navigation.dispatch(StackActions.push(receiptScreen.name, receiptScreen.params))
          }
        />
      )}
      <ButtonRow>
        {line.data.isCounterpartyPayable &&
          !line.data.isAwaitingCore &&
          account.data?.canInitiate && <SendButton line={line.data} />}
        <ShareReceiptButton fill receiptRef={receiptRef} reference={lineId} />
      </ButtonRow>
    </>
  );
  return (
    <Screen queries={[line]} footer={footer}>
      <QueryView query={account} skeleton={<ResultSkeleton />}>
        {(accountData) => (
          <QueryView query={line} skeleton={<ResultSkeleton />}>
            {(lineData) => (
              <ShareableReceipt ref={receiptRef}>
                <LineDetails line={lineData} account={accountData} />
              </ShareableReceipt>
            )}
          </QueryView>
        )}
      </QueryView>
      {line.data && (
        <Button
          variant="text"
          icon="flag-outline"
          label={t("support.form.fromTransaction")}
          onPress={() => navigation.navigate("SupportCaseForm", { line: { accountId, lineId } })}
        />
      )}
    </Screen>
  );
}

/** Opens the transfer form for the line's counterparty, with the same amount. */
function SendButton({ line }: { line: StatementLineDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCredit = new Decimal(line.amount).isPositive();
  const { data: ownTransfer, error } = useApiQuery(
    "/transfers/{id}",
    isCredit ? null : { path: { id: line.subjectId } },
  );
  // `ownTransfer` adds the Kolay Adres, type and purpose. If it is not loaded, the form is filled
  // from the fields of `line`.
  const params = ownTransfer
    ? getTransferInputs(ownTransfer)
    : {
        fromAccountId: line.accountId,
        toIban: line.counterpartyIban ?? undefined,
        toName: line.counterparty,
        amount: new Decimal(line.amount).abs().toFixed(2),
      };
  return (
    <MoneyButton
      fill
      variant="secondary"
      label={t(isCredit ? "transfers.receipt.sendBack" : "transfers.receipt.resend")}
      disabled={!isCredit && !ownTransfer && !error}
      onPress={() => navigation.navigate("TransferForm", params)}
    />
  );
}

/** Omits the balance, because the user can share this view as a receipt. */
function LineDetails({ line, account }: { line: StatementLineDetail; account: Account }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const holderName = useHolderName();
  const isCredit = new Decimal(line.amount).isPositive();
  const isTransfer = ["havale", "eft", "fast"].includes(line.kind);
  const transferParty = isCredit ? "sender" : "recipient";
  return (
    <>
      <ResultHeader {...getLineTile(line)} title={t(`accounts.kinds.${line.kind}`)}>
        <LargeAmount amount={line.amount} currency={account.currency} signed />
      </ResultHeader>
      {line.correctedAt && <Banner tone="warning" message={t("accounts.line.reversed")} />}
      {line.isAwaitingCore && (
        <Banner icon="sync-outline" message={t("transfers.explanations.in_progress")} />
      )}
      <DetailList
        details={[
          {
            label: t(`accounts.line.${isTransfer ? transferParty : "counterparty"}`),
            value: line.counterparty,
          },
          {
            label: t(isCredit ? "transfers.details.senderIban" : "transfers.form.iban"),
            value: line.counterpartyIban && formatIban(line.counterpartyIban),
          },
          {
            label: t(isCredit ? "transfers.details.senderBank" : "transfers.details.bank"),
            value: line.counterpartyBankName,
          },
          {
            label: t("cards.transactions.category"),
            value: line.category && t(`cards.categories.${line.category}`),
          },
          { label: t("accounts.line.description"), value: line.description },
          { label: t("transfers.details.saleReference"), value: line.saleReference },
          { label: t("transfers.details.invoiceReference"), value: line.invoiceReference },
          { label: t("common.date"), value: formatDate(line.date, "dateTime") },
          { label: t("accounts.detail.holder"), value: holderName },
          { label: t("common.account"), value: getAccountLabel(account, t) },
          { label: t("accounts.line.number"), value: line.id },
        ]}
      />
    </>
  );
}
