import { type PropsWithChildren, useDeferredValue } from "react";

/** True for a component's first render. React then renders it again without blocking the screen. */
export function useIsInitialRender(): boolean {
  return useDeferredValue(false, true);
}

/** Mounts its children after the rest of the screen. It is for content below the first viewport. */
export function Deferred({ children }: PropsWithChildren) {
  return useIsInitialRender() ? null : children;
}
