import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDevice } from "@/lib/services";

/** Asks once. Returns whether the camera may be used, or undefined until that is known. */
export function useCameraPermission(): boolean | undefined {
  const { qrScanner } = useDevice();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    void qrScanner.requestPermission().then(setIsGranted);
    // Picks up a change made in the settings. It only reads: Android's dialog also ends in
    // `active`, so asking here would ask again after each refusal.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void qrScanner.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [qrScanner]);

  return isGranted;
}
