import type { CipherAdapter } from "@/lib/device/cipher";

export const cipher: CipherAdapter = {};
