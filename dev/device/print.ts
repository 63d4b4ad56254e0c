import { storeFile } from "./files";

import type { PrintAdapter } from "@/lib/device/print";

/** The "PDF" holds its HTML. */
export const print: PrintAdapter = {
  printToPdf: async (html) => storeFile("memory://print.pdf", html),
};
