export type CipherAdapter = object;

export const cipher: CipherAdapter = {};
