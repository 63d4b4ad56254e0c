import NativeAes from "expo-crypto/build/aes/ExpoCryptoAES";

import { cipher } from "./cipher";

// The package's own implementation for browsers, in place of the native one.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  require("expo-crypto/build/aes/ExpoCryptoAES.web"),
);

const TEXT = "Iğdır ₺1.250,75";

test("text survives encryption and decryption", async () => {
  const key = await cipher.generateKey();

  expect(await cipher.decryptText(await cipher.encryptText(TEXT, key), key)).toBe(TEXT);
});

test("another key cannot decrypt", async () => {
  const ciphertext = await cipher.encryptText(TEXT, await cipher.generateKey());

  await expect(cipher.decryptText(ciphertext, await cipher.generateKey())).rejects.toBeDefined();
});

test("the unused end of the native output buffer is not part of the text", async () => {
  const key = await cipher.generateKey();
  const ciphertext = await cipher.encryptText(TEXT, key);
  const output = Uint8Array.from([...new TextEncoder().encode(TEXT), ...new Uint8Array(16)]);
  jest.spyOn(NativeAes, "decryptAsync").mockResolvedValueOnce(output);

  expect(await cipher.decryptText(ciphertext, key)).toBe(TEXT);
});
