import type { BiometricsAdapter } from "@/lib/device/biometrics";

/** Uses the browser's confirmation dialog in place of the sensor. */
export const biometrics: BiometricsAdapter = {
  checkAvailability: async () => true,
  verifyUser: async ({ promptMessage }) => window.confirm(promptMessage),
};
