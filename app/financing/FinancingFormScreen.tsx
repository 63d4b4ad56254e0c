import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { ApplicationFields } from "@/components/financing/ApplicationFields";
import { ApplicationFooter } from "@/components/financing/ApplicationFooter";
import { ApplicationReview } from "@/components/financing/ApplicationReview";
import { ArrearsNotice } from "@/components/financing/ArrearsNotice";
import { DocumentsCard } from "@/components/financing/DocumentsCard";
import { getData } from "@/lib/api/client";
import { getErrorField } from "@/lib/api/errors";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { type Attachment, uploadAttachment } from "@/lib/financing/attachments";
import type { ApplicationDetail } from "@/lib/financing/queries";
import {
  type ApplicationFormValues,
  type ApplicationRequest,
  buildApplicationRequest,
  useApplicationForm,
} from "@/lib/financing/useApplicationForm";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult, useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

export function FinancingFormScreen({ route: { params = {} } }: ScreenProps<"FinancingForm">) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const form = useApplicationForm(params);
  const [requestInReview, setRequestInReview] = useState<ApplicationRequest | null>(null);
  const [attachments, setAttachments] = useState<Attachment[]>([]);

  function showFieldError(error: unknown) {
    const field = getErrorField(error);
    if (field === undefined || !(field in form.getValues())) return;
    form.setError(field as keyof ApplicationFormValues, { message: getErrorMessage(error) });
    setRequestInReview(null);
  }

  /**
   * Uploads the attachments and opens the application. A failed upload does not undo the
   * submission: the user can attach the file again on the detail screen.
   */
  async function uploadAttachmentsAndShowResult(submitted: ApplicationDetail) {
    let application = submitted;
    for (const attachment of attachments) {
      try {
        application = await uploadAttachment(api, submitted.id, attachment);
      } catch {
        showToast(t("financing.documents.uploadFailed"), "negative");
      }
    }
    primeQuery("/financing/{id}", { path: { id: submitted.id } }, application);
    showResult({ name: "FinancingDetail", params: { financingId: submitted.id } });
  }

  function removeAttachment(attachment: Attachment) {
    attachment.discard();
    setAttachments(attachments.filter((other) => other !== attachment));
  }

  const submission = useMoneyAction({
    subject: { resultScreen: { name: "FinancingDetail", idParameter: "financingId" } },
    send: (header, body: ApplicationRequest) =>
      getData(api.POST("/financing", { params: { header }, body })).catch((error: unknown) => {
        showFieldError(error);
        throw error;
      }),
    onSuccess: (application) => void uploadAttachmentsAndShowResult(application),
  });
  useStepBack(requestInReview !== null && submission.status === "idle", () =>
    setRequestInReview(null),
  );

  if (isOutcomeUnknown(submission)) return <UnknownOutcome action={submission} />;
  if (requestInReview) {
    // A field error belongs to the previous submission, and the form has already shown it.
    const error = getErrorField(submission.error) ? undefined : submission.error;
    return <ApplicationReview request={requestInReview} submission={{ ...submission, error }} />;
  }
  return (
    <Screen
      footer={
        <ApplicationFooter
          form={form}
          onContinue={(values) => setRequestInReview(buildApplicationRequest(values, language))}
        />
      }
    >
      <FormDiscardGuard control={form.control} />
      <ArrearsNotice />
      <ApplicationFields form={form}>
        <DocumentsCard
          documents={attachments.map((attachment) => ({
            ...attachment,
            onRemove: () => removeAttachment(attachment),
          }))}
          emptyHint={t("financing.documents.addLater")}
          onAttach={(attachment) => setAttachments((others) => [...others, attachment])}
        />
      </ApplicationFields>
    </Screen>
  );
}
