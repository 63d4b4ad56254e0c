import type { BiometricsAdapter } from "@/lib/device/biometrics";

/** The browser's confirmation dialog plays the sensor. */
export const biometrics: BiometricsAdapter = {
  checkAvailability: async () => true,
  verifyUser: async ({ promptMessage }) => window.confirm(promptMessage),
};
