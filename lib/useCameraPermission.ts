import { useEffect, useState } from "react";

import type { CameraPermission } from "@/lib/device/cameraPermission";
import { useAppStateListener } from "@/lib/session/useAppStateListener";

/** Asks once. Returns whether the camera may be used, or undefined until that is known. */
export function useCameraPermission(camera: CameraPermission): boolean | undefined {
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);

  // Picks up a change made in the settings. It only reads: Android's dialog also ends in
  // `active`, so asking here would ask again after each refusal.
  useAppStateListener((state) => {
    if (state === "active") void camera.hasPermission().then(setIsGranted);
  });

  return isGranted;
}
