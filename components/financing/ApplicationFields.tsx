import type { PropsWithChildren } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Deferred } from "@/components/Deferred";
import { FormAmountField, FormIbanField, FormTextField } from "@/components/FormFields";
import { type ApplicationForm, useIsCommercial } from "@/lib/financing/useApplicationForm";

import { HousingFields } from "./HousingFields";
import { ProductSelector } from "./ProductSelector";
import { PurchaseFields } from "./PurchaseFields";

const MAX_SELLER_NAME_LENGTH = 100;
const MAX_GOODS_DESCRIPTION_LENGTH = 200;

/** Renders the application form's fields, followed by `children`. */
export function ApplicationFields({
  form,
  children,
}: PropsWithChildren<{ form: ApplicationForm }>) {
  const { t } = useTranslation();
  const isCommercial = useIsCommercial();
  const { control, setFocus } = form;
  return (
    <>
      <Controller
        control={control}
        name="product"
        render={({ field }) => <ProductSelector value={field.value} onChange={field.onChange} />}
      />
      <HousingFields form={form} />
      <PurchaseFields form={form} />
      <Deferred>
        <Card>
          <FormTextField
            isOptional
            control={control}
            name="goodsDescription"
            label={t("financing.form.goods")}
            maxLength={MAX_GOODS_DESCRIPTION_LENGTH}
            returnKeyType="next"
            onSubmitEditing={() => setFocus("sellerIban")}
          />
          <FormIbanField
            control={control}
            name="sellerIban"
            label={t("financing.form.sellerIban")}
            hint={t("financing.form.sellerHint")}
            returnKeyType="next"
            onSubmitEditing={() => setFocus("sellerName")}
          />
          <FormTextField
            control={control}
            name="sellerName"
            label={t("financing.form.sellerName")}
            autoCapitalize="words"
            maxLength={MAX_SELLER_NAME_LENGTH}
            returnKeyType="next"
            onSubmitEditing={() => setFocus("income")}
          />
        </Card>
        <Card>
          <FormAmountField
            control={control}
            name="income"
            label={t(isCommercial ? "financing.form.companyIncome" : "financing.form.income")}
            currency="TRY"
          />
        </Card>
        {children}
      </Deferred>
    </>
  );
}
