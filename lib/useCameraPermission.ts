import { useEffect, useState } from "react";

import type { CameraPermission } from "@/lib/device/cameraPermission";
import { useAppStateListener } from "@/lib/session/useAppStateListener";

/**
 * Requests the permission on mount. Returns whether it is granted, or undefined while that is
 * unknown.
 */
export function useCameraPermission(camera: CameraPermission): boolean | undefined {
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);

  // Detects a change made in the system settings. It does not request the permission, because
  // closing Android's permission dialog also emits `active`, which would repeat the request after
  // each denial.
  useAppStateListener((state) => {
    if (state === "active") void camera.hasPermission().then(setIsGranted);
  });

  return isGranted;
}
