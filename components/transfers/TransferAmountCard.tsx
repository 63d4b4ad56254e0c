import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { FormAmountField } from "@/components/FormFields";
import { useFormat } from "@/lib/i18n/useFormat";
import type { TransferFormValues } from "@/lib/transfers/formValues";
import type { TransferPreview } from "@/lib/transfers/useTransferPreview";
import type { Currency } from "@/utils/money";

import { TransferNotices } from "./TransferNotices";
import { TransferTypeRow } from "./TransferTypeRow";

interface TransferAmountCardProps {
  currency: Currency;
  preview: TransferPreview | undefined;
  /** The server's error for the amount. */
  error: string | undefined;
}

export function TransferAmountCard({ currency, preview, error }: TransferAmountCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { control, setValue } = useFormContext<TransferFormValues>();
  const shortfall = preview?.shortfall && formatMoney(preview.shortfall, currency);

  return (
    <Card>
      <FormAmountField
        control={control}
        name="amount"
        label={t("common.amount")}
        currency={currency}
        error={shortfall ? t("transfers.form.shortfall", { amount: shortfall }) : error}
      />
      {preview && (
        <>
          <TransferTypeRow
            preview={preview}
            currency={currency}
            onChange={(type) => setValue("preferredType", type)}
          />
          <TransferNotices
            needsApproval={preview.willNeedApproval}
            queuedUntil={preview.isQueued ? preview.executionDate : null}
          />
        </>
      )}
    </Card>
  );
}
