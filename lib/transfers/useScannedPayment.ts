import { useEffect, useEffectEvent } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useFormat } from "@/lib/i18n/useFormat";
import { formatIban } from "@/utils/iban";

import type { ScannedPayment, TransferFormValues } from "./formValues";

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

/** Copies each new `payment` into `form`, leaving the other fields unchanged. */
export function useScannedPayment(
  form: UseFormReturn<TransferFormValues>,
  payment: ScannedPayment | undefined,
  selectLiraAccount: () => void,
): void {
  const { formatNumber } = useFormat();
  const applyPayment = useEffectEvent(({ toIban = "", toName = "", amount }: ScannedPayment) => {
    form.setValue("recipientMode", "iban");
    form.setValue("recipient", null, AS_USER_INPUT);
    form.setValue("toIban", formatIban(toIban), AS_USER_INPUT);
    form.setValue("toName", toName, AS_USER_INPUT);
    if (amount) {
      form.setValue("amount", formatNumber(amount), AS_USER_INPUT);
      selectLiraAccount();
    }
  });
  useEffect(() => {
    if (payment) applyPayment(payment);
  }, [payment]);
}
