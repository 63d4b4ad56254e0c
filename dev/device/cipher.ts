import type { CipherAdapter } from "@/lib/device/cipher";

const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;

const generateBytes = (count: number) => crypto.getRandomValues(new Uint8Array(count));
const encodeBase64 = (bytes: Iterable<number>) =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
const decodeBase64 = (text: string) =>
  Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
const importKey = (key: string) =>
  crypto.subtle.importKey("raw", decodeBase64(key), "AES-GCM", false, ["encrypt", "decrypt"]);

/** Implements AES-256-GCM with Web Crypto, which both the browser and Node have. */
export const cipher: CipherAdapter = {
  generateKey: async () => encodeBase64(generateBytes(KEY_BYTE_COUNT)),

  async encryptText(text, key) {
    const iv = generateBytes(IV_BYTE_COUNT);
    const plaintext = new TextEncoder().encode(text);
    const sealed = await crypto.subtle.encrypt(
      { name: "AES-GCM", iv },
      await importKey(key),
      plaintext,
    );
    return encodeBase64([...iv, ...new Uint8Array(sealed)]);
  },

  async decryptText(ciphertext, key) {
    const bytes = decodeBase64(ciphertext);
    const algorithm = { name: "AES-GCM", iv: bytes.slice(0, IV_BYTE_COUNT) };
    const plaintext = await crypto.subtle.decrypt(
      algorithm,
      await importKey(key),
      bytes.slice(IV_BYTE_COUNT),
    );
    return new TextDecoder().decode(new Uint8Array(plaintext));
  },
};
