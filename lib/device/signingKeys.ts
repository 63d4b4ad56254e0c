import { getRandomValues } from "expo-crypto";

import { createSigningKeys } from "@/lib/auth/signingKeys";

import { secureStorage } from "./secureStorage";

/** The key stays in this phone's Keychain or Keystore-encrypted storage. It is not hardware-bound. */
export const signingKeys = createSigningKeys(secureStorage, (byteCount) =>
  getRandomValues(new Uint8Array(byteCount)),
);
