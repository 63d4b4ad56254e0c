import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

/** AES-256-GCM. Keys and ciphertexts are base64. */
export interface CipherAdapter {
  generateKey(): Promise<string>;
  encryptText(text: string, key: string): Promise<string>;
  /** Rejects if `ciphertext` was altered or encrypted with another key. */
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
    const sealed = AESSealedData.fromCombined(bytes);
    const output = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key, "base64"));
    // Android returns a buffer of `Cipher.getOutputSize`, which may be longer than the plaintext.
    const plaintextSize = sealed.combinedSize - sealed.ivSize - sealed.tagSize;
    return new TextDecoder().decode(output.subarray(0, plaintextSize));
  },
};
