import { StackActions } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { DetailList } from "@/components/DetailList";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ShareableReceipt, ShareReceiptButton } from "@/components/ShareableReceipt";
import { getLineIcon } from "@/components/accounts/StatementRow";
import { useHolderName } from "@/lib/accounts/names";
import { findReceiptScreen } from "@/lib/accounts/receipts";
import type { StatementLine } from "@/lib/accounts/statementFilter";
import { useAccount } from "@/lib/accounts/useAccount";
import type { Account } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatIban } from "@/utils/iban";
import { Decimal } from "@/utils/money";

export function StatementLineScreen({ navigation, route }: ScreenProps<"StatementLine">) {
  const { t } = useTranslation();
  const { accountId, lineId } = route.params;
  const receiptRef = useRef<View>(null);
  const account = useAccount(accountId);
  const line = useApiQuery("/accounts/{id}/statements/{lineId}", {
    path: { id: accountId, lineId },
  });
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
      <ShareReceiptButton receiptRef={receiptRef} reference={lineId} />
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

/** The balance is left out, because this view is shared with other people. */
function LineDetails({ line, account }: { line: StatementLine; account: Account }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const holderName = useHolderName();
  const isCredit = new Decimal(line.amount).isPositive();
  const isTransfer = ["havale", "eft", "fast"].includes(line.kind);
  const transferParty = isCredit ? "sender" : "recipient";
  return (
    <>
      <ResultHeader
        icon={getLineIcon(line)}
        tone={isCredit ? "positive" : "primary"}
        title={t(`accounts.kinds.${line.kind}`)}
      >
        <LargeAmount amount={line.amount} currency={account.currency} signed />
      </ResultHeader>
      <DetailList
        details={[
          {
            label: t(`accounts.line.${isTransfer ? transferParty : "counterparty"}`),
            value: line.counterparty,
          },
          { label: t("accounts.line.description"), value: line.description },
          { label: t("common.date"), value: formatDate(line.date, "dateTime") },
          { label: t("accounts.detail.holder"), value: holderName },
          { label: "IBAN", value: formatIban(account.iban) },
          { label: t("accounts.line.number"), value: line.id },
        ]}
      />
    </>
  );
}
