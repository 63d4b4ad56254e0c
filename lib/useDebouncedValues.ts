import { useEffect, useState } from "react";
import { type Control, type FieldValues, type UseFormReturn, useWatch } from "react-hook-form";
import { useDebouncedCallback } from "use-debounce";

import { useFormat } from "@/lib/i18n/useFormat";
import { parseAmount } from "@/utils/amountInput";

const DEBOUNCE_MILLISECONDS = 300;

/** Returns the form's values, debounced. A keystroke does not re-render the caller. */
export function useDebouncedValues<Values extends FieldValues>({
  getValues,
  subscribe,
}: UseFormReturn<Values>): Values {
  const [values, setValues] = useState(() => ({ ...getValues() }));
  const callback = useDebouncedCallback(() => setValues({ ...getValues() }), DEBOUNCE_MILLISECONDS);
  useEffect(() => subscribe({ formState: { values: true }, callback }), [subscribe, callback]);
  return values;
}

/**
 * True while a form of amount fields holds an amount that `debouncedValues` does not have yet.
 * It compares amounts and not texts, because a field rewrites `250` as `250,00` when it blurs.
 */
export function useHasPendingAmount<Values extends Record<string, string>>(
  control: Control<Values>,
  debouncedValues: Values,
): boolean {
  const { language } = useFormat();
  const texts: Record<string, string | undefined> = useWatch({ control });
  const normalizeText = (text = "") => parseAmount(text, language) ?? text;
  return Object.entries(debouncedValues).some(
    ([name, text]) => normalizeText(text) !== normalizeText(texts[name]),
  );
}
