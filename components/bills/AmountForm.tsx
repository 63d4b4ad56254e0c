import { type ComponentProps, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AmountChips } from "@/components/AmountChips";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { SwitchRow } from "@/components/SwitchRow";
import type { BillDraftRequest, Biller } from "@/lib/bills/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

import { DraftFormScreen } from "./DraftFormScreen";

interface AmountFormProps extends Omit<ComponentProps<typeof DraftFormScreen>, "buildRequest"> {
  biller: Biller;
  subscriberNumber?: string;
  zakatAmount?: string;
}

/** The form for a top-up or a donation, in which the customer enters the amount. */
export function AmountForm({
  biller,
  subscriberNumber,
  zakatAmount,
  children,
  ...props
}: AmountFormProps) {
  const { t } = useTranslation();
  const { language, formatMoney, formatNumber } = useFormat();
  const [isZakat, setIsZakat] = useState(zakatAmount !== undefined);
  const { control, handleSubmit, setValue } = useForm({
    mode: "onTouched",
    defaultValues: { amount: zakatAmount ? formatNumber(zakatAmount) : "" },
  });
  const { minAmount, maxAmount, suggestedAmounts } = biller;

  function validateAmount(amount: string): string | undefined {
    if (minAmount && new Decimal(amount).lessThan(minAmount)) {
      return t("bills.form.minAmount", { amount: formatMoney(minAmount, "TRY") });
    }
    if (maxAmount && new Decimal(amount).greaterThan(maxAmount)) {
      return t("bills.form.maxAmount", { amount: formatMoney(maxAmount, "TRY") });
    }
    return undefined;
  }

  function selectAmount(amount: string) {
    setValue("amount", formatNumber(amount), { shouldValidate: true });
  }

  async function buildRequest() {
    let request: BillDraftRequest | undefined;
    await handleSubmit((values) => {
      const amount = parseAmount(values.amount, language);
      request = { billerId: biller.id, subscriberNumber, amount, isZakat };
    })();
    return request;
  }

  return (
    <DraftFormScreen {...props} buildRequest={buildRequest}>
      <FormDiscardGuard control={control} />
      {children}
      <Card>
        <FormAmountField
          control={control}
          name="amount"
          label={t("common.amount")}
          currency="TRY"
          validate={validateAmount}
        />
        {zakatAmount === undefined && (
          <AmountChips
            options={suggestedAmounts.map((amount) => ({
              amount,
              label: `₺${formatNumber(amount, new Decimal(amount).isInteger() ? 0 : 2)}`,
            }))}
            onSelect={selectAmount}
          />
        )}
      </Card>
      {biller.kind === "donation" && (
        <Card flush>
          <SwitchRow
            icon="moon-outline"
            title={t("bills.form.isZakat")}
            subtitle={t("bills.form.isZakatHint")}
            isOn={isZakat}
            onChange={setIsZakat}
          />
        </Card>
      )}
    </DraftFormScreen>
  );
}
