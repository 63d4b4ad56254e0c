import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { ConfirmButton } from "@/components/ConfirmButton";
import { QueryView } from "@/components/QueryView";
import { ResultSkeleton } from "@/components/ResultSkeleton";
import { Screen } from "@/components/Screen";
import { ShareReceiptButton } from "@/components/ShareableReceipt";
import { BillReceipt } from "@/components/bills/BillReceipt";
import { SaveSubscriptionButton } from "@/components/bills/SaveSubscriptionButton";
import { useBillPayment } from "@/lib/bills/queries";
import { useApi } from "@/lib/services";
import { useCompactLayout } from "@/lib/useCompactLayout";
import { useOutcomeEffects } from "@/lib/useOutcomeEffects";

export function BillReceiptScreen({ navigation, route }: ScreenProps<"BillReceipt">) {
  const { t } = useTranslation();
  const api = useApi();
  const { paymentId: id } = route.params;
  const query = useBillPayment(id);
  const payment = query.data;
  const receiptRef = useRef<View>(null);
  const isCompact = useCompactLayout();
  useOutcomeEffects(payment?.status === "in_progress", payment?.status === "paid");

  const saveButton = payment?.subscriberNumber && (
    <SaveSubscriptionButton
      billerId={payment.billerId}
      billerName={payment.billerName}
      subscriberNumber={payment.subscriberNumber}
    />
  );
  const footer = (
    <>
      {!isCompact && saveButton}
      <ButtonRow>
        {payment?.canCancel && (
          <ConfirmButton
            fill
            label={t("bills.receipt.cancel")}
            title={t("bills.receipt.cancelTitle")}
            message={t("bills.receipt.cancelMessage")}
            confirmLabel={t("bills.receipt.cancelConfirm")}
            onConfirm={() => api.POST("/bill-payments/{id}/cancel", { params: { path: { id } } })}
          />
        )}
        {payment && !payment.canCancel && (
          <ShareReceiptButton fill receiptRef={receiptRef} reference={payment.reference} />
        )}
        <Button fill label={t("common.done")} onPress={navigation.goBack} />
      </ButtonRow>
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {(loaded) => <BillReceipt ref={receiptRef} payment={loaded} />}
      </QueryView>
      {/* At large text sizes the button scrolls, so that the footer does not cover the receipt. */}
      {isCompact && saveButton}
    </Screen>
  );
}
