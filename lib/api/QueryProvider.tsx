import { type PropsWithChildren, useMemo } from "react";
import { AppState } from "react-native";
import { SWRConfig, type SWRConfiguration } from "swr";

import { getIsOffline, useNetworkStore } from "@/lib/network";

import { queryCache } from "./cache";
import { isClientError } from "./errors";
import { useErrorReporter } from "./useErrorReporter";

const CONFIGURATION: SWRConfiguration = {
  provider: () => queryCache,
  shouldRetryOnError: (error) => !isClientError(error),
  isOnline: () => !getIsOffline(useNetworkStore.getState()),
  isVisible: () => AppState.currentState !== "background",
  initFocus(revalidate) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") revalidate();
    });
    return () => subscription.remove();
  },
  initReconnect: (revalidate) =>
    useNetworkStore.subscribe((state, previous) => {
      if (getIsOffline(previous) && !getIsOffline(state)) revalidate();
    }),
};

export function QueryProvider({ children }: PropsWithChildren) {
  const reportError = useErrorReporter();
  const configuration = useMemo(() => ({ ...CONFIGURATION, onError: reportError }), [reportError]);
  return <SWRConfig value={configuration}>{children}</SWRConfig>;
}
