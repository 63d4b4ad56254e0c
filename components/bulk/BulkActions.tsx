import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { MoneyButton } from "@/components/MoneyButton";
import { getData } from "@/lib/api/client";
import { useAction } from "@/lib/api/useAction";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { type BulkPayment, isDatedAhead, useDraftCache } from "@/lib/bulk/queries";
import { getUploadTarget, useFileUpload } from "@/lib/bulk/useFileUpload";
import { useApi } from "@/lib/services";

import { CancelBulkPaymentButton } from "./CancelBulkPaymentButton";

interface BulkActionsProps {
  bulkPayment: BulkPayment;
  /** True while an option is being saved, when the stored draft may still have the old value. */
  isSaving: boolean;
}

export function BulkActions({ bulkPayment, isSaving }: BulkActionsProps) {
  const { t } = useTranslation();
  const isPhoneActive = useIsPhoneActive();
  const navigation = useNavigation();
  const { id: bulkPaymentId, status, invalidCount, shortfall } = bulkPayment;

  if (status !== "draft") return <SubmittedActions bulkPayment={bulkPayment} />;
  const lacksFunds = shortfall !== null && !isDatedAhead(bulkPayment);
  if (invalidCount > 0 || lacksFunds || bulkPayment.lacksApprovers) {
    return <ReplaceFileButton draft={bulkPayment} />;
  }
  return (
    <MoneyButton
      label={t(isPhoneActive ? "common.continue" : "transfers.review.confirm")}
      disabled={isSaving}
      onPress={() => navigation.navigate("BulkPaymentCode", { bulkPaymentId })}
    />
  );
}

function SubmittedActions({ bulkPayment }: { bulkPayment: BulkPayment }) {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const cacheDraft = useDraftCache();
  const repeat = useAction(
    async () => {
      const params = { path: { id: bulkPayment.id } };
      const draft = await getData(api.POST("/bulk-payments/{id}/repeat", { params }));
      cacheDraft(draft);
      navigation.dispatch(StackActions.replace("BulkPaymentDetail", { bulkPaymentId: draft.id }));
    },
    { changesData: false },
  );
  return (
    <>
      <ErrorBanner error={repeat.error} />
      <ButtonRow>
        {bulkPayment.canCancel && <CancelBulkPaymentButton bulkPaymentId={bulkPayment.id} />}
        {bulkPayment.canRepeat && (
          <MoneyButton
            fill
            variant="secondary"
            icon="repeat-outline"
            label={t("bulk.repeat")}
            isLoading={repeat.isRunning}
            onPress={repeat.run}
          />
        )}
        <Button fill label={t("common.done")} onPress={navigation.goBack} />
      </ButtonRow>
    </>
  );
}

function ReplaceFileButton({ draft }: { draft: BulkPayment }) {
  const { t } = useTranslation();
  const upload = useFileUpload("replace");
  return (
    <>
      <ErrorBanner error={upload.error} />
      <MoneyButton
        icon="document-attach-outline"
        label={t("bulk.pickAnotherFile")}
        isLoading={upload.isRunning}
        onPress={() => upload.run(getUploadTarget(draft))}
      />
    </>
  );
}
