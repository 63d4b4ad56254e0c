import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import useSWR from "swr";
import { useDebounce } from "use-debounce";

import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

import { getRecipient, type TransferFormValues } from "./formValues";

const DEBOUNCE_MILLISECONDS = 300;

export type TransferPreview = Schemas["TransferPreviewResponse"];
type PreviewRequest = Schemas["TransferPreviewRequest"];

/** Returns the form values that the preview depends on. The caller re-renders when one changes. */
export function usePricedValues() {
  const { language } = useFormat();
  const { control } = useFormContext<TransferFormValues>();
  return useWatch({
    control,
    compute: (values) => ({
      toIban: getRecipient(values)?.iban,
      amount: parseAmount(values.amount, language),
      timing: values.timing,
      preferredType: values.preferredType,
    }),
  });
}

/**
 * The server's type, fee and shortfall for the transfer form's current values.
 * Resets the form's `preferredType` when the recipient or amount no longer allows it.
 */
export function useTransferPreview(
  fromAccountId: string,
  { toIban, amount, timing, preferredType }: ReturnType<typeof usePricedValues>,
) {
  const { setValue } = useFormContext<TransferFormValues>();
  const isComplete = toIban && amount && !new Decimal(amount).isZero();
  // The preview uses today's balance, limit and hours, so a scheduled transfer has none.
  const request = isComplete && timing === "now" ? { fromAccountId, toIban, amount } : null;
  const suggested = useDebouncedPreview(request);

  const alternativeTypes = suggested.preview?.availableTypes.slice(1);
  const type = alternativeTypes?.find((alternative) => alternative === preferredType);
  const preferred = useDebouncedPreview(request && type ? { ...request, type } : null);

  const isPreferenceStale = Boolean(preferredType && alternativeTypes && !type);
  useEffect(() => {
    if (isPreferenceStale) setValue("preferredType", null);
  }, [isPreferenceStale, setValue]);

  return { preview: preferred.preview ?? suggested.preview, error: suggested.error };
}

function useDebouncedPreview(request: PreviewRequest | null) {
  const api = useApi();
  const currentJson = request && JSON.stringify(request);
  const [json] = useDebounce(currentJson, DEBOUNCE_MILLISECONDS);
  const { data, error, isLoading } = useSWR(
    json ? (["/transfers/preview", json] as const) : null,
    ([path, body]) => getData(api.POST(path, { body: JSON.parse(body) })),
    { keepPreviousData: true },
  );
  if (!request) return {};
  // While the next response loads, the previous type stays but its shortfall is out of date.
  if (isLoading || json !== currentJson) return { preview: data && { ...data, shortfall: null } };
  return { preview: error ? undefined : data, error: error as unknown };
}
