import { useEffect, useEffectEvent } from "react";

import { getErrorField } from "@/lib/api/errors";
import type { Account } from "@/lib/api/types";
import type { Action } from "@/lib/api/useAction";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { usePricedValues, useTransferPreview } from "@/lib/transfers/useTransferPreview";

import { RecipientCard } from "./RecipientCard";
import { TransferAmountCard } from "./TransferAmountCard";

/** Returns true for a server error that `PaymentFields` shows beside its field. */
export function isPaymentFieldError(error: unknown): boolean {
  const field = getErrorField(error);
  return field === "toIban" || field === "amount";
}

interface PaymentFieldsProps {
  source: Account;
  submission: Pick<Action<[]>, "error" | "clearError">;
}

/** The transfer form's recipient and amount, with the server's preview and errors for them. */
export function PaymentFields({ source, submission }: PaymentFieldsProps) {
  const values = usePricedValues();
  const { preview, error: previewError } = useTransferPreview(source.id, values);

  const clearSubmissionError = useEffectEvent(() => {
    if (submission.error) submission.clearError();
  });
  useEffect(() => clearSubmissionError(), [source.id, values.toIban, values.amount, values.timing]);

  const error = submission.error ?? previewError;
  const getFieldError = (field: string) =>
    getErrorField(error) === field ? getErrorMessage(error) : undefined;

  return (
    <>
      <RecipientCard source={source} error={getFieldError("toIban")} />
      <TransferAmountCard
        currency={source.currency}
        preview={preview}
        error={getFieldError("amount")}
      />
    </>
  );
}
