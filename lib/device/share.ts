export type ShareAdapter = object;

export const share: ShareAdapter = {};
