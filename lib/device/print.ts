export type PrintAdapter = object;

export const print: PrintAdapter = {};
