import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AmountChips } from "@/components/AmountChips";
import { Card } from "@/components/Card";
import { FormAmountField } from "@/components/FormFields";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { Account } from "@/lib/api/types";
import { useConfiguration } from "@/lib/api/useConfiguration";
import { useFormat } from "@/lib/i18n/useFormat";
import type { AtmOrder } from "@/lib/qr/useQrSession";
import { Decimal } from "@/utils/money";

const OPERATIONS: AtmOrder["kind"][] = ["atm_withdraw", "atm_deposit"];
const QUICK_AMOUNTS = ["200", "500", "1000"];

export interface AtmFormValues {
  kind: AtmOrder["kind"];
  amount: string;
}

interface AtmFormProps {
  form: UseFormReturn<AtmFormValues>;
  account: Account;
  acceptsDeposit: boolean;
}

export function AtmForm({ form, account, acceptsDeposit }: AtmFormProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const noteSize = useConfiguration().atmNoteSize;
  const kind = useWatch({ control: form.control, name: "kind" });
  const isWithdrawal = kind === "atm_withdraw";

  function validateWithdrawal(amount: string) {
    if (!new Decimal(amount).modulo(noteSize).isZero()) {
      return t("qr.errors.atm_note_size", { noteSize });
    }
    const shortfall = new Decimal(amount).minus(account.available);
    return shortfall.greaterThan(0)
      ? t("common.errors.insufficient_funds", {
          shortfall: formatMoney(shortfall.toFixed(), "TRY"),
        })
      : undefined;
  }

  return (
    <Card>
      {acceptsDeposit && (
        <SegmentedControl
          options={OPERATIONS.map((value) => ({ value, label: t(`qr.atm.${value}.action`) }))}
          value={kind}
          onChange={(value) => {
            form.setValue("kind", value);
            form.clearErrors("amount");
          }}
        />
      )}
      <FormAmountField
        control={form.control}
        name="amount"
        currency="TRY"
        label={t("common.amount")}
        hint={isWithdrawal ? t("qr.atm.noteHint", { noteSize }) : t("qr.atm.depositHint")}
        validate={isWithdrawal ? validateWithdrawal : undefined}
      />
      <AmountChips
        options={QUICK_AMOUNTS.map((amount) => ({
          amount,
          label: formatMoney(amount, "TRY", { decimalPlaces: 0 }),
        }))}
        onSelect={(amount) =>
          form.setValue("amount", formatNumber(amount), { shouldValidate: true })
        }
      />
    </Card>
  );
}
