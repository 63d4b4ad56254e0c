import type { FileContent, FilesAdapter } from "@/lib/device/files";

/** The content of each file, by URI. */
export const storedFiles = new Map<string, FileContent>();

const TEMPORARY_DIRECTORY = "memory://shared/";

export function storeFile(uri: string, content: FileContent): string {
  storedFiles.set(uri, content);
  return uri;
}

export const files: FilesAdapter = {
  writeTemporaryFile: async (fileName, content) =>
    storeFile(TEMPORARY_DIRECTORY + fileName, content),
  async moveToTemporaryFile(uri, fileName) {
    const content = storedFiles.get(uri) ?? "";
    storedFiles.delete(uri);
    return storeFile(TEMPORARY_DIRECTORY + fileName, content);
  },
  async deleteTemporaryFiles() {
    for (const uri of storedFiles.keys()) {
      if (uri.startsWith(TEMPORARY_DIRECTORY)) storedFiles.delete(uri);
    }
  },
};
