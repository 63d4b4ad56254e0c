import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDevice } from "@/lib/services";

/** Asks once, and checks again on return from the system settings. Undefined until answered. */
export function useCameraPermission(): boolean | undefined {
  const { idCamera } = useDevice();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    idCamera.requestPermission().then(setIsGranted, () => setIsGranted(false));
    const subscription = AppState.addEventListener("change", async (state) => {
      if (state === "active" && (await idCamera.hasPermission())) setIsGranted(true);
    });
    return () => subscription.remove();
  }, [idCamera]);

  return isGranted;
}
