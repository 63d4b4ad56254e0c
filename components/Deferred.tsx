import { type PropsWithChildren, useDeferredValue, useEffect, useEffectEvent } from "react";

/** Returns true on the first render, and false on the deferred render that follows it. */
export function useIsInitialRender(): boolean {
  return useDeferredValue(false, true);
}

/** Mounts its children in a deferred render. It must be the last child, to avoid a layout shift. */
export function Deferred({ onMount, children }: PropsWithChildren<{ onMount?: () => void }>) {
  const isInitialRender = useIsInitialRender();
  const notifyMounted = useEffectEvent(() => onMount?.());
  useEffect(() => {
    if (!isInitialRender) notifyMounted();
  }, [isInitialRender]);
  return isInitialRender ? null : children;
}
