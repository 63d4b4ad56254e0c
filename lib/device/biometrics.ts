import * as LocalAuthentication from "expo-local-authentication";

export interface BiometricsAdapter {
  /** Resolves to true if a face or fingerprint of level `BIOMETRIC_STRONG` is enrolled. */
  checkAvailability(): Promise<boolean>;
  /** Resolves to false when the check fails or is cancelled. */
  verifyUser(prompt: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export const biometrics: BiometricsAdapter = {
  checkAvailability: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) ===
    LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG,

  async verifyUser(prompt) {
    // The fallback is the bank's password, never the phone's passcode.
    const { success } = await LocalAuthentication.authenticateAsync({
      ...prompt,
      biometricsSecurityLevel: "strong",
      disableDeviceFallback: true,
      fallbackLabel: "",
    });
    return success;
  },
};
