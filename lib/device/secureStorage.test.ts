import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

test("a value is stored with WHEN_UNLOCKED_THIS_DEVICE_ONLY", async () => {
  await secureStorage.setItem("session", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "value", {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});
