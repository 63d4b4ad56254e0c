import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ShareReceiptButton } from "@/components/ShareableReceipt";
import { SaveTransactionButton } from "@/components/saved/SaveTransactionButton";
import { CancelTransferButton } from "@/components/transfers/CancelTransferButton";
import { TransferReceipt } from "@/components/transfers/TransferReceipt";
import { useAccounts } from "@/lib/accounts/useAccounts";
import {
  getDisplayStatus,
  getTransferInputs,
  type Transfer,
  useTransfer,
} from "@/lib/transfers/useTransfer";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { useOutcomeEffects } from "@/lib/useOutcomeEffects";

const UNSUCCESSFUL_STATUSES: Transfer["status"][] = ["failed", "rejected", "cancelled", "expired"];

export function TransferReceiptScreen({ navigation, route }: ScreenProps<"TransferReceipt">) {
  const { t } = useTranslation();
  const query = useTransfer(route.params.transferId);
  const transfer = query.data;
  const status = transfer && getDisplayStatus(transfer);
  useOutcomeEffects(status === "in_progress", status === "sent");
  const receiptRef = useRef<View>(null);
  const isCompact = useCompactLayout();
  const canRepeat = useAccounts().data?.some(
    (account) => account.id === transfer?.fromAccountId && account.canInitiate,
  );

  const receiptButtons = transfer && (
    <ButtonRow>
      <ShareReceiptButton fill receiptRef={receiptRef} reference={transfer.reference} />
      {canRepeat && (
        <SaveTransactionButton
          fill
          defaultName={transfer.toName}
          transaction={{ kind: "transfer", payload: getTransferInputs(transfer) }}
        />
      )}
    </ButtonRow>
  );
  const footer = (
    <>
      {!isCompact && receiptButtons}
      <ButtonRow>
        {transfer?.canCancel && <CancelTransferButton transfer={transfer} />}
        {transfer && canRepeat && UNSUCCESSFUL_STATUSES.includes(transfer.status) && (
          <MoneyButton
            fill
            variant="secondary"
            label={t("transfers.receipt.resend")}
            onPress={() => navigation.navigate("TransferForm", getTransferInputs(transfer))}
          />
        )}
        <Button fill label={t("common.done")} onPress={navigation.goBack} />
      </ButtonRow>
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(loaded) => <TransferReceipt ref={receiptRef} transfer={loaded} />}
      </QueryView>
      {/* At large text sizes the buttons scroll, so that the footer does not cover the receipt. */}
      {isCompact && receiptButtons}
    </Screen>
  );
}
