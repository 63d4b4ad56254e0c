import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { MoneyButton } from "@/components/MoneyButton";
import { useIsPhoneActive } from "@/lib/auth/activations";
import type { BulkPayment } from "@/lib/bulk/queries";
import { useFileUpload } from "@/lib/bulk/useFileUpload";

import { CancelBulkPaymentButton } from "./CancelBulkPaymentButton";

export function BulkActions({ bulkPayment }: { bulkPayment: BulkPayment }) {
  const { t } = useTranslation();
  const isPhoneActive = useIsPhoneActive();
  const navigation = useNavigation();
  const { id: bulkPaymentId, status, invalidCount, shortfall } = bulkPayment;

  if (status !== "draft") {
    return (
      <ButtonRow>
        {bulkPayment.canCancel && <CancelBulkPaymentButton bulkPaymentId={bulkPaymentId} />}
        <Button fill label={t("common.done")} onPress={navigation.goBack} />
      </ButtonRow>
    );
  }
  if (invalidCount > 0 || shortfall !== null) {
    return <ReplaceFileButton accountId={bulkPayment.accountId} />;
  }
  return (
    <MoneyButton
      label={t(isPhoneActive ? "common.continue" : "transfers.review.confirm")}
      onPress={() => navigation.navigate("BulkPaymentCode", { bulkPaymentId })}
    />
  );
}

function ReplaceFileButton({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upload = useFileUpload((bulkPaymentId) =>
    navigation.dispatch(StackActions.replace("BulkPaymentDetail", { bulkPaymentId })),
  );
  return (
    <>
      <ErrorBanner error={upload.error} />
      <MoneyButton
        icon="document-attach-outline"
        label={t("bulk.pickAnotherFile")}
        isLoading={upload.isRunning}
        onPress={() => upload.run(accountId)}
      />
    </>
  );
}
