import { useTranslation } from "react-i18next";

import { MoneyButton } from "@/components/MoneyButton";
import type { ApplicationForm, ApplicationFormValues } from "@/lib/financing/useApplicationForm";
import { useFormEstimate } from "@/lib/financing/useFormEstimate";

import { InstallmentPreview } from "./InstallmentPreview";

interface ApplicationFooterProps {
  form: ApplicationForm;
  /** Receives values that pass the field rules and the product's limits. */
  onContinue: (values: ApplicationFormValues) => void;
}

export function ApplicationFooter({ form, onContinue }: ApplicationFooterProps) {
  const { t } = useTranslation();
  const { amount, estimate, limitError } = useFormEstimate(form);
  const submit = form.handleSubmit((values) => {
    if (limitError && estimate.isCurrent) form.setFocus(limitError.field);
    else onContinue(values);
  });
  return (
    <>
      {amount !== null && !limitError && <InstallmentPreview estimate={estimate} />}
      <MoneyButton label={t("common.continue")} onPress={submit} />
    </>
  );
}
