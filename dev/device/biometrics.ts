import type { BiometricsAdapter } from "@/lib/device/biometrics";

export const biometrics: BiometricsAdapter = {};
