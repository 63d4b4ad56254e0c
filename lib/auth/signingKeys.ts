import { p256 } from "@noble/curves/nist.js";
import { bytesToHex, concatBytes, hexToBytes } from "@noble/curves/utils.js";

import type { SecureStorageAdapter } from "@/lib/device/secureStorage";

/** Holds one P-256 key per user. Public keys are SPKI DER and signatures DER, both in base64. */
export interface SigningKeysAdapter {
  /** Creates the key pair on first use. */
  getPublicKey(userId: string): Promise<string>;
  /** ECDSA over the SHA-256 of `text` in UTF-8. Resolves to null if the user has no key. */
  signText(userId: string, text: string): Promise<string | null>;
  deleteKey(userId: string): Promise<void>;
}

/** The DER that precedes an uncompressed P-256 point in a SubjectPublicKeyInfo. */
const SPKI_PREFIX = "3059301306072a8648ce3d020106082a8648ce3d030107034200";
const SEED_BYTE_COUNT = 48;

const getStorageKey = (userId: string) => `signing-key.${userId}`;
const encodeBase64 = (bytes: Uint8Array) => btoa(String.fromCharCode(...bytes));

/** Hermes has no `crypto.getRandomValues`, so the caller supplies the random source. */
export function createSigningKeys(
  storage: SecureStorageAdapter,
  getRandomBytes: (byteCount: number) => Uint8Array,
): SigningKeysAdapter {
  async function createSecretKey(userId: string): Promise<string> {
    const secretKey = bytesToHex(p256.utils.randomSecretKey(getRandomBytes(SEED_BYTE_COUNT)));
    await storage.setItem(getStorageKey(userId), secretKey);
    return secretKey;
  }

  return {
    async getPublicKey(userId) {
      const secretKey =
        (await storage.getItem(getStorageKey(userId))) ?? (await createSecretKey(userId));
      const point = p256.getPublicKey(hexToBytes(secretKey), false);
      return encodeBase64(concatBytes(hexToBytes(SPKI_PREFIX), point));
    },

    async signText(userId, text) {
      const secretKey = await storage.getItem(getStorageKey(userId));
      if (secretKey === null) return null;
      const message = new TextEncoder().encode(text);
      return encodeBase64(p256.sign(message, hexToBytes(secretKey), { format: "der" }));
    },

    deleteKey: (userId) => storage.removeItem(getStorageKey(userId)),
  };
}
