import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ShareableReceipt, ShareReceiptButton } from "@/components/ShareableReceipt";
import { PaymentDetails } from "@/components/cards/PaymentDetails";
import { useApiQuery } from "@/lib/api/useApiQuery";

export function CardPaymentReceiptScreen({ navigation, route }: ScreenProps<"CardPaymentReceipt">) {
  const { t } = useTranslation();
  const receiptRef = useRef<View>(null);
  const query = useApiQuery("/card-payments/{id}", { path: { id: route.params.paymentId } });
  const footer = (
    <>
      {query.data && (
        <ShareReceiptButton receiptRef={receiptRef} reference={query.data.reference} />
      )}
      <Button label={t("common.done")} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(payment) => (
          <ShareableReceipt ref={receiptRef}>
            <ResultHeader title={t("cards.payment.completed")}>
              <LargeAmount amount={payment.amount} currency="TRY" />
            </ResultHeader>
            <PaymentDetails
              cardId={payment.cardId}
              accountId={payment.fromAccountId}
              completedAt={payment.completedAt}
              reference={payment.reference}
            />
          </ShareableReceipt>
        )}
      </QueryView>
    </Screen>
  );
}
