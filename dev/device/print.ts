import type { PrintAdapter } from "@/lib/device/print";

import { storeFile } from "./files";

/** The "PDF" holds its HTML. */
export const print: PrintAdapter = {
  printToPdf: async (html) => storeFile("memory://print.pdf", html),
};
