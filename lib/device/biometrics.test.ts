import * as LocalAuthentication from "expo-local-authentication";

import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(async () => ({ success: false, error: "user_cancel" })),
}));

const PROMPT = { promptMessage: "Unlock", cancelLabel: "Cancel" };

test.each([
  [2, false],
  [3, true],
])("security level %i gives availability %s", async (level, expectedAvailability) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await biometrics.checkAvailability()).toBe(expectedAvailability);
});

test("a cancelled prompt fails the verification", async () => {
  expect(await biometrics.verifyUser(PROMPT)).toBe(false);
});

test("the phone's passcode is not accepted", async () => {
  await biometrics.verifyUser(PROMPT);

  expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});
