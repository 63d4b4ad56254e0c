import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

export function useAppStateListener(listener: (state: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}
