import { useForm } from "react-hook-form";

import { getErrorField } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount, parsePrice } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

import type { SavingOrder, SavingTerms } from "./useSavingOrders";

/** The fields' raw input. `basis` selects whether `amount` or `quantity` is sent. */
export interface TermsValues {
  basis: "amount" | "quantity";
  amount: string;
  quantity: string;
  maxPrice: string;
  name: string;
  goalQuantity: string;
}

const SERVER_CHECKED_FIELDS = ["amount", "quantity", "goalQuantity"] as const;
/** The fields whose unit or scale depends on the asset. */
const ASSET_FIELDS = ["quantity", "maxPrice", "goalQuantity"] as const;

/** Returns the form for a new order, or for `order`. A field error from `send` is shown inline. */
export function useTermsForm(send: (terms: SavingTerms) => Promise<void>, order?: SavingOrder) {
  const { language, formatNumber } = useFormat();
  const formatValue = (value: string | null | undefined) =>
    value ? formatNumber(value, Math.max(2, new Decimal(value).decimalPlaces())) : "";
  const form = useForm<TermsValues>({
    mode: "onTouched",
    defaultValues: {
      basis: order?.quantity ? "quantity" : "amount",
      amount: formatValue(order?.amount),
      quantity: formatValue(order?.quantity),
      maxPrice: formatValue(order?.maxPrice),
      name: order?.name ?? "",
      goalQuantity: formatValue(order?.goalQuantity),
    },
  });

  const action = useAction(
    async (values: TermsValues) => {
      try {
        await send({
          [values.basis]: parseAmount(values[values.basis], language),
          maxPrice: parsePrice(values.maxPrice, language),
          name: values.name,
          goalQuantity: parseAmount(values.goalQuantity, language),
        });
      } catch (error) {
        const field = SERVER_CHECKED_FIELDS.find((name) => name === getErrorField(error));
        if (!field) throw error;
        form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
      }
    },
    { changesData: order !== undefined },
  );

  return {
    control: form.control,
    action,
    resetAssetFields: () => ASSET_FIELDS.forEach((name) => form.resetField(name)),
    submit: form.handleSubmit((values) => action.run(values)),
  };
}
