import { useState } from "react";

import type { ScreenProps } from "@/app/navigation/definitions";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { ApplicationFields } from "@/components/financing/ApplicationFields";
import { ApplicationFooter } from "@/components/financing/ApplicationFooter";
import { ApplicationReview } from "@/components/financing/ApplicationReview";
import { getData } from "@/lib/api/client";
import { getErrorField } from "@/lib/api/errors";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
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

export function FinancingFormScreen({ route: { params = {} } }: ScreenProps<"FinancingForm">) {
  const { language } = useFormat();
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const form = useApplicationForm(params);
  const [requestInReview, setRequestInReview] = useState<ApplicationRequest | null>(null);

  function showFieldError(error: unknown) {
    const field = getErrorField(error);
    if (field === undefined || !(field in form.getValues())) return;
    form.setError(field as keyof ApplicationFormValues, { message: getErrorMessage(error) });
    setRequestInReview(null);
  }

  const submission = useMoneyAction({
    subject: { resultScreen: { name: "FinancingDetail", idParameter: "financingId" } },
    send: (header, body: ApplicationRequest) =>
      getData(api.POST("/financing", { params: { header }, body })).catch((error: unknown) => {
        showFieldError(error);
        throw error;
      }),
    onSuccess: (application) => {
      primeQuery("/financing/{id}", { path: { id: application.id } }, application);
      showResult({ name: "FinancingDetail", params: { financingId: application.id } });
    },
  });
  useStepBack(requestInReview !== null && submission.status === "idle", () =>
    setRequestInReview(null),
  );

  if (isOutcomeUnknown(submission)) return <UnknownOutcome action={submission} />;
  if (requestInReview) {
    // A refused field has been shown on the form and corrected since.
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
      <ApplicationFields form={form} />
    </Screen>
  );
}
