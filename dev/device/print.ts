import type { PrintAdapter } from "@/lib/device/print";

import { storeFile } from "./files";

/** Stores the HTML unchanged in place of a PDF. */
export const print: PrintAdapter = {
  printToPdf: async (html) => storeFile("memory://print.pdf", html),
};
