import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { create } from "zustand";

import type { Api } from "@/lib/api/client";

const PROBE_INTERVAL_MILLISECONDS = 3000;

interface NetworkState {
  isConnected: boolean;
  /** Whether the last request received a response. */
  isApiReachable: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({
  isConnected: true,
  isApiReachable: true,
}));

export function getIsOffline(state: NetworkState): boolean {
  return !state.isConnected || !state.isApiReachable;
}

export function useIsOffline(): boolean {
  return useNetworkStore(getIsOffline);
}

/**
 * Disables NetInfo's reachability check, which would call a third party. Call it before Bugsnag
 * starts, because `NetInfo.configure` removes all existing listeners.
 */
export function disableReachabilityProbe(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

/**
 * Tracks connectivity, and polls `/health` while the device is connected but the API is
 * unreachable.
 */
export function useNetworkMonitor(api: Api): void {
  const needsProbe = useNetworkStore((state) => state.isConnected && !state.isApiReachable);

  useEffect(() => {
    return NetInfo.addEventListener(({ isConnected }) =>
      useNetworkStore.setState({ isConnected: isConnected !== false }),
    );
  }, []);

  useEffect(() => {
    if (!needsProbe) return;
    // The result is ignored here, because the API client updates `isApiReachable`.
    const probeApi = () => void api.GET("/health").catch(() => undefined);
    probeApi();
    const timer = setInterval(probeApi, PROBE_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [api, needsProbe]);
}
