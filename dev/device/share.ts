import { Platform } from "react-native";

import type { FileContent } from "@/lib/device/files";
import type { ShareAdapter, SharedFileType } from "@/lib/device/share";

import { storedFiles, storeFile } from "./files";

/** Records each shared item, for assertions in Jest tests. */
export const sharedItems: { fileName: string; text: FileContent }[] = [];

/** Extensions for downloads, because the stand-ins store HTML for a PDF and text for a PNG. */
const DOWNLOAD_SUFFIXES: Partial<Record<SharedFileType, string>> = { pdf: ".html", png: ".txt" };

/** Records the item, and downloads it in the browser preview. */
function deliverItem(fileName: string, text: FileContent, downloadSuffix = ""): void {
  sharedItems.push({ fileName, text });
  if (Platform.OS !== "web") return;
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName + downloadSuffix;
  link.click();
}

export const share: ShareAdapter = {
  shareText: async (text) => deliverItem("message.txt", text),
  async shareFile(uri, type) {
    const fileName = uri.slice(uri.lastIndexOf("/") + 1);
    deliverItem(fileName, storedFiles.get(uri) ?? "", DOWNLOAD_SUFFIXES[type]);
  },
  captureView: async (view) =>
    storeFile("memory://capture.png", (view as { innerText?: string }).innerText ?? ""),
};
