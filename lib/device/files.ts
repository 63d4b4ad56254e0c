import { Directory, File, Paths } from "expo-file-system";

/** Temporary files, which exist only to be shared. */
export interface FilesAdapter {
  /** Writes `text` as UTF-8 and returns the file's URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Takes over a file that another module made, and returns its new URI. */
  moveToTemporaryFile(uri: string, fileName: string): Promise<string>;
  deleteTemporaryFiles(): Promise<void>;
}

function getDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

function prepareFile(fileName: string): File {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const files: FilesAdapter = {
  async writeTemporaryFile(fileName, text) {
    const file = prepareFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
  async moveToTemporaryFile(uri, fileName) {
    const destination = prepareFile(fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
  async deleteTemporaryFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
