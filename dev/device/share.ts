import { Platform } from "react-native";

import type { FileContent } from "@/lib/device/files";
import type { ShareAdapter, SharedFileType } from "@/lib/device/share";

import { storedFiles, storeFile } from "./files";

/** Everything shared so far, for a Jest test to read. */
export const sharedItems: { fileName: string; text: FileContent }[] = [];

/** A stand-in's PDF holds HTML and its PNG holds the view's text. */
const DOWNLOAD_SUFFIXES: Partial<Record<SharedFileType, string>> = { pdf: ".html", png: ".txt" };

/** In the browser preview, sharing is a download. */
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
