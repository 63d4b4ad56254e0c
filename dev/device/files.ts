import type { FilesAdapter } from "@/lib/device/files";

/** The text of each file, by URI. */
export const storedFiles = new Map<string, string>();

const TEMPORARY_DIRECTORY = "memory://shared/";

export function storeFile(uri: string, text: string): string {
  storedFiles.set(uri, text);
  return uri;
}

export const files: FilesAdapter = {
  writeTemporaryFile: async (fileName, text) => storeFile(TEMPORARY_DIRECTORY + fileName, text),
  async moveToTemporaryFile(uri, fileName) {
    const text = storedFiles.get(uri) ?? "";
    storedFiles.delete(uri);
    return storeFile(TEMPORARY_DIRECTORY + fileName, text);
  },
  async deleteTemporaryFiles() {
    for (const uri of storedFiles.keys()) {
      if (uri.startsWith(TEMPORARY_DIRECTORY)) storedFiles.delete(uri);
    }
  },
};
