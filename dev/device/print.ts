import type { PrintAdapter } from "@/lib/device/print";

export const print: PrintAdapter = {};
