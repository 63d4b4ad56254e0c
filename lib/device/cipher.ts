import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

/** AES-256-GCM. Keys and ciphertexts are base64. */
export interface CipherAdapter {
  generateKey(): Promise<string>;
  encryptText(text: string, key: string): Promise<string>;
  /** Rejects if `ciphertext` was altered or made with another key. */
  decryptText(ciphertext: string, key: string): Promise<string>;
}

export const cipher: CipherAdapter = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded("base64"),

  async encryptText(text, key) {
    const sealed = await aesEncryptAsync(
      new TextEncoder().encode(text),
      await AESEncryptionKey.import(key, "base64"),
    );
    return sealed.combined("base64");
  },

  async decryptText(ciphertext, key) {
    // Android's `fromCombined` takes only bytes.
    const bytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
    const plaintext = await aesDecryptAsync(
      AESSealedData.fromCombined(bytes),
      await AESEncryptionKey.import(key, "base64"),
    );
    return new TextDecoder().decode(plaintext);
  },
};
