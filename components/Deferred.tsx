import { type PropsWithChildren, useDeferredValue, useEffect, useEffectEvent } from "react";

/** True for a component's first render. React then renders it again without blocking the screen. */
export function useIsInitialRender(): boolean {
  return useDeferredValue(false, true);
}

/** Mounts its children after the rest of the screen. Put it last, so that nothing shifts. */
export function Deferred({ onMount, children }: PropsWithChildren<{ onMount?: () => void }>) {
  const isInitialRender = useIsInitialRender();
  const notifyMounted = useEffectEvent(() => onMount?.());
  useEffect(() => {
    if (!isInitialRender) notifyMounted();
  }, [isInitialRender]);
  return isInitialRender ? null : children;
}
