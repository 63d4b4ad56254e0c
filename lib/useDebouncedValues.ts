import { useEffect, useState } from "react";
import { type Control, type FieldValues, type UseFormReturn, useWatch } from "react-hook-form";
import { useDebouncedCallback } from "use-debounce";

const DEBOUNCE_MILLISECONDS = 300;

/** A form's values as of the last pause in typing. A keystroke does not render the caller. */
export function useDebouncedValues<Values extends FieldValues>({
  getValues,
  subscribe,
}: UseFormReturn<Values>): Values {
  const [values, setValues] = useState(() => ({ ...getValues() }));
  const callback = useDebouncedCallback(() => setValues({ ...getValues() }), DEBOUNCE_MILLISECONDS);
  useEffect(() => subscribe({ formState: { values: true }, callback }), [subscribe, callback]);
  return values;
}

/** True while the form holds text that `debouncedValues` does not have yet. */
export function useHasPendingInput<Values extends FieldValues>(
  control: Control<Values>,
  debouncedValues: Values,
): boolean {
  const values = useWatch({ control });
  return Object.entries(values).some(([name, value]) => value !== debouncedValues[name]);
}
