import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { FormAmountField, FormTextField } from "@/components/FormFields";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { MAX_INPUT_FONT_SCALE } from "@/components/TextField";
import { useFormat } from "@/lib/i18n/useFormat";
import { useRates } from "@/lib/markets/useRates";
import { useSavingFormat } from "@/lib/saving/useSavingFormat";
import type { TermsValues } from "@/lib/saving/useTermsForm";
import { parsePrice } from "@/utils/amountInput";
import { type Currency, Decimal } from "@/utils/money";

const MAX_NAME_LENGTH = 40;
const BASES = ["amount", "quantity"] as const;

interface FieldsProps {
  control: Control<TermsValues>;
  currency: Currency;
}

/** The fields for each run's amount or quantity, and for the maximum price. */
export function PurchaseFields({ control, currency }: FieldsProps) {
  const { t } = useTranslation();
  const { value: basis, onChange } = useController({ control, name: "basis" }).field;

  return (
    <Card>
      <SegmentedControl
        options={BASES.map((value) => ({ value, label: t(`saving.form.bases.${value}`) }))}
        value={basis}
        onChange={onChange}
      />
      <FormAmountField
        key={basis}
        control={control}
        name={basis}
        currency={basis === "amount" ? "TRY" : currency}
        label={t(`saving.terms.${basis}`)}
        hint={t(`saving.form.hints.${basis}`)}
      />
      <MaxPriceField control={control} currency={currency} />
    </Card>
  );
}

/** Gold is priced to two decimals, like an amount. Other prices can have four. */
function MaxPriceField({ control, currency }: FieldsProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { formatPrice } = useSavingFormat();
  const rate = useRates().data?.find((item) => item.currency === currency);
  const fieldProps = {
    isOptional: true,
    control,
    name: "maxPrice",
    label: t("saving.terms.maxPrice"),
    hint: rate && t("saving.form.hints.maxPrice", { price: formatPrice(rate.sell, currency) }),
  } as const;

  if (currency === "XAU") return <FormAmountField {...fieldProps} currency="TRY" />;
  return (
    <FormTextField
      {...fieldProps}
      inputMode="decimal"
      textSize="large"
      leading={
        <Text variant="figure" maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}>
          ₺
        </Text>
      }
      validate={(text) =>
        new Decimal(parsePrice(text, language) ?? 0).isZero()
          ? t("common.validation.amountInvalid")
          : undefined
      }
    />
  );
}

export function GoalFields({ control, currency }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField
        isOptional
        control={control}
        name="name"
        maxLength={MAX_NAME_LENGTH}
        label={t("saving.terms.name")}
        placeholder={t("saving.form.namePlaceholder")}
      />
      <FormAmountField
        isOptional
        control={control}
        name="goalQuantity"
        currency={currency}
        label={t("saving.terms.goal")}
        hint={t("saving.form.hints.goal")}
      />
    </Card>
  );
}
