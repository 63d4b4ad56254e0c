import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { DiscardGuard } from "@/components/DiscardGuard";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { UnknownOutcome } from "@/components/UnknownOutcome";
import { ApplicationFields } from "@/components/financing/ApplicationFields";
import { ApplicationReview } from "@/components/financing/ApplicationReview";
import { InstallmentPreview } from "@/components/financing/InstallmentPreview";
import { getData } from "@/lib/api/client";
import { getErrorField } from "@/lib/api/errors";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import {
  type ApplicationFormValues,
  type ApplicationRequest,
  useApplicationForm,
} from "@/lib/financing/useApplicationForm";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { isOutcomeUnknown, useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { showResult, useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";

export function FinancingFormScreen({ route: { params = {} } }: ScreenProps<"FinancingForm">) {
  const { t } = useTranslation();
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const applicationForm = useApplicationForm(params);
  const { form, estimate, limitErrors, buildRequest } = applicationForm;
  const [requestInReview, setRequestInReview] = useState<ApplicationRequest | null>(null);

  function showReview(values: ApplicationFormValues) {
    const [invalidField] = Object.keys(limitErrors) as (keyof typeof limitErrors)[];
    if (invalidField && estimate.isCurrent) form.setFocus(invalidField);
    else setRequestInReview(buildRequest(values));
  }

  function showFieldError(error: unknown) {
    const field = getErrorField(error);
    if (field === undefined || !(field in form.getValues())) return;
    form.setError(field as keyof ApplicationFormValues, { message: getErrorMessage(error) });
    setRequestInReview(null);
  }

  const submission = useMoneyAction({
    send: (header, body: ApplicationRequest) =>
      getData(api.POST("/financing", { params: { header }, body })).catch((error: unknown) => {
        showFieldError(error);
        throw error;
      }),
    onSuccess: (application) => {
      if (!application) return;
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
    return (
      <ApplicationReview
        request={requestInReview}
        estimate={estimate}
        submission={{ ...submission, error }}
      />
    );
  }
  return (
    <Screen
      footer={
        <>
          <InstallmentPreview estimate={estimate} />
          <MoneyButton label={t("common.continue")} onPress={form.handleSubmit(showReview)} />
        </>
      }
    >
      <DiscardGuard hasInput={form.formState.isDirty} />
      <ApplicationFields {...applicationForm} />
    </Screen>
  );
}
