export type BiometricsAdapter = object;

export const biometrics: BiometricsAdapter = {};
