import { useRef } from "react";

/**
 * Defers a callback until a sheet is gone, because iOS cannot present a screen or picker earlier.
 * Pass `runDeferred` as the sheet's `onDismissed`.
 */
export function useAfterDismissal() {
  const deferredCallback = useRef<() => void>(undefined);
  return {
    deferCallback(callback: () => void) {
      deferredCallback.current = callback;
    },
    runDeferred() {
      deferredCallback.current?.();
      deferredCallback.current = undefined;
    },
  };
}
