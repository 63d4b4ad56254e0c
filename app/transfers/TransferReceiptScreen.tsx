import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ShareReceiptButton } from "@/components/ShareableReceipt";
import { SaveTransactionButton } from "@/components/saved/SaveTransactionButton";
import { CancelTransferButton } from "@/components/transfers/CancelTransferButton";
import { TransferReceipt } from "@/components/transfers/TransferReceipt";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { getTransferInputs, useTransfer } from "@/lib/transfers/useTransfer";

export function TransferReceiptScreen({ navigation, route }: ScreenProps<"TransferReceipt">) {
  const { t } = useTranslation();
  const query = useTransfer(route.params.transferId);
  const transfer = query.data;
  const receiptRef = useRef<View>(null);
  const canRepeat = useAccounts().data?.some(
    (account) => account.id === transfer?.fromAccountId && account.canInitiate,
  );

  const footer = (
    <>
      {transfer && (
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
      )}
      <ButtonRow>
        {transfer && <CancelTransferButton transfer={transfer} />}
        <Button fill label={t("common.done")} onPress={navigation.goBack} />
      </ButtonRow>
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(loaded) => <TransferReceipt ref={receiptRef} transfer={loaded} />}
      </QueryView>
    </Screen>
  );
}
