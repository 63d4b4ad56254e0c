import { useEffect } from "react";
import type { FieldPath, FieldValues, UseFormSetError } from "react-hook-form";

import { getErrorField } from "@/lib/api/errors";
import { getErrorMessage } from "@/lib/i18n/errorMessage";

/**
 * Shows `error` under the field `name` if the server attributed it to that field. Returns any other
 * error, for the caller to show in a banner.
 */
export function useServerFieldError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  name: FieldPath<Values>,
  error: unknown,
): unknown {
  const isFieldError = getErrorField(error) === name;
  useEffect(() => {
    if (isFieldError) setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
  }, [error, isFieldError, name, setError]);
  return isFieldError ? undefined : error;
}
