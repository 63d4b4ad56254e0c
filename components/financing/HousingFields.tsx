import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { SelectField } from "@/components/SelectField";
import { type ApplicationForm, useIsCommercial } from "@/lib/financing/useApplicationForm";

const ENERGY_CLASSES = ["a_or_b", "c", "other"] as const;
const ANSWERS = ["no", "yes"] as const;

/** Renders the fields that determine a home's financed share, for consumer housing only. */
export function HousingFields({ form: { control } }: { form: ApplicationForm }) {
  const { t } = useTranslation();
  const isCommercial = useIsCommercial();
  const product = useWatch({ control, name: "product" });
  if (product !== "housing" || isCommercial) return null;
  const rules = { validate: (value: unknown) => value !== null || t("common.validation.required") };
  return (
    <Card>
      <Controller
        control={control}
        name="energyClass"
        rules={rules}
        render={({ field, fieldState }) => (
          <SelectField
            label={t("financing.form.energyClass")}
            options={ENERGY_CLASSES.map((value) => ({
              value,
              title: t(`financing.form.energyClasses.${value}`),
            }))}
            value={field.value ?? undefined}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="ownsHome"
        rules={rules}
        render={({ field, fieldState }) => (
          <SelectField
            label={t("financing.form.ownsHome")}
            hint={t("financing.form.ownsHomeHint")}
            options={ANSWERS.map((value) => ({
              value,
              title: t(`financing.form.ownership.${value}`),
            }))}
            value={field.value === null ? undefined : ANSWERS[Number(field.value)]}
            onChange={(answer) => field.onChange(answer === "yes")}
            error={fieldState.error?.message}
          />
        )}
      />
    </Card>
  );
}
