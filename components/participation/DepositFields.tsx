import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { Card } from "@/components/Card";
import { FormAmountField } from "@/components/FormFields";
import { SegmentedControl } from "@/components/SegmentedControl";
import { FieldFrame } from "@/components/TextField";
import { EstimateView } from "@/components/calculators/EstimateView";
import type { OpenAccountValues } from "@/lib/accounts/useOpenAccountForm";
import type { Account, Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useProfitShareEstimate } from "@/lib/calculators/useEstimates";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatSharingRatio, TERM_MONTHS } from "@/lib/participation/labels";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

import { EstimateDetails } from "./EstimateDetails";

interface DepositFieldsProps {
  control: Control<OpenAccountValues>;
  sources: Account[];
  source: Account;
}

/** Renders the account form's participation fields and the profit estimate. */
export function DepositFields({ control, sources, source }: DepositFieldsProps) {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormat();
  const { currency } = source;
  const sourceField = useController({ control, name: "sourceId" }).field;
  const termField = useController({ control, name: "termMonths" }).field;
  const product = useApiQuery("/participation-products", {}).data?.items.find(
    (item) => item.currency === currency && item.termMonths === termField.value,
  );

  return (
    <>
      <AccountPicker
        label={t("participation.form.source")}
        accounts={sources}
        accountId={source.id}
        onChange={sourceField.onChange}
      />
      <Card>
        <FormAmountField
          control={control}
          name="amount"
          currency={currency}
          label={t("participation.form.amount")}
          hint={
            product &&
            t("participation.form.minimum", {
              minimum: formatMoney(product.minimumAmount, currency),
            })
          }
        />
        <FieldFrame
          label={t("participation.term")}
          hint={
            product &&
            `${t("participation.sharingRatio")}: ${formatSharingRatio(product.sharingRatio, t, language)}`
          }
        >
          <SegmentedControl
            options={TERM_MONTHS.map((value) => ({
              value,
              label: t("participation.shortMonths", { monthCount: value }),
            }))}
            value={termField.value}
            onChange={termField.onChange}
          />
        </FieldFrame>
      </Card>
      {product && <DepositEstimate control={control} product={product} />}
    </>
  );
}

interface DepositEstimateProps {
  control: Control<OpenAccountValues>;
  product: Schemas["ParticipationProductResponse"];
}

/** Watches the amount, so that a keystroke does not render the rest of the form. */
function DepositEstimate({ control, product }: DepositEstimateProps) {
  const { language } = useFormat();
  const amount = parseAmount(useWatch({ control, name: "amount" }), language);
  const canEstimate = amount && new Decimal(amount).gte(product.minimumAmount);
  const { currency, termMonths } = product;
  const estimate = useProfitShareEstimate(canEstimate ? { amount, currency, termMonths } : null);
  if (!canEstimate) return null;

  return (
    <EstimateView hasInput query={estimate}>
      {(data) => <EstimateDetails estimate={data} />}
    </EstimateView>
  );
}
