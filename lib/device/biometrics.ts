import * as LocalAuthentication from "expo-local-authentication";

export interface BiometricsAdapter {
  /** Whether a face or fingerprint that is strong enough for banking is enrolled. */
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
