import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField, FormTextField } from "@/components/FormFields";
import { parseAmount } from "@/utils/amountInput";
import type { Language } from "@/utils/text";

const MAX_NAME_LENGTH = 24;

export interface VirtualCardValues {
  name: string;
  monthlyLimit: string;
}

export function buildVirtualCardBody(values: VirtualCardValues, language: Language) {
  return { name: values.name, monthlyLimit: parseAmount(values.monthlyLimit, language) ?? "" };
}

export function VirtualCardFields({ control }: { control: Control<VirtualCardValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t("cards.virtual.name")}
          placeholder={t("cards.virtual.namePlaceholder")}
          maxLength={MAX_NAME_LENGTH}
        />
        <FormAmountField
          control={control}
          name="monthlyLimit"
          currency="TRY"
          label={t("cards.virtual.limit")}
          hint={t("cards.virtual.limitHint")}
        />
      </Card>
      <FormDiscardGuard control={control} />
    </>
  );
}
