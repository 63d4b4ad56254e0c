import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { FormTextField } from "@/components/FormFields";
import { SelectField } from "@/components/SelectField";
import type { TransferFormValues } from "@/lib/transfers/formValues";

import { PURPOSE_APPEARANCES } from "./appearances";

const MAX_DESCRIPTION_LENGTH = 200;
const PURPOSES = Object.keys(PURPOSE_APPEARANCES) as TransferFormValues["purpose"][];

export function TransferPurposeCard() {
  const { t } = useTranslation();
  const { control } = useFormContext<TransferFormValues>();
  const { value, onChange } = useController({ control, name: "purpose" }).field;
  return (
    <Card>
      <FormTextField
        control={control}
        name="description"
        label={t("transfers.form.description")}
        maxLength={MAX_DESCRIPTION_LENGTH}
        returnKeyType="done"
        isOptional
      />
      <SelectField
        label={t("transfers.details.purpose")}
        options={PURPOSES.map((purpose) => ({
          value: purpose,
          title: t(`transfers.purposes.${purpose}`),
          ...PURPOSE_APPEARANCES[purpose],
        }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
