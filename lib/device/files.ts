import { Directory, File, Paths } from "expo-file-system";

export type FileContent = string | Uint8Array<ArrayBuffer>;

/** Temporary files, which exist only to be shared. */
export interface FilesAdapter {
  /** Writes `content`, encoding a string as UTF-8, and returns the file's URI. */
  writeTemporaryFile(fileName: string, content: FileContent): Promise<string>;
  /** Moves the file at `uri` into the temporary directory, and returns its new URI. */
  moveToTemporaryFile(uri: string, fileName: string): Promise<string>;
  /** Deletes the temporary files and the contents of `MODULE_DIRECTORIES`. */
  deleteTemporaryFiles(): Promise<void>;
}

const SHARED_DIRECTORY = "shared";
/** The cache directories in which Expo's modules store photos, picked documents and PDFs. */
const MODULE_DIRECTORIES = ["Camera", "DocumentPicker", "ImageManipulator", "ImagePicker", "Print"];

function prepareFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const files: FilesAdapter = {
  async writeTemporaryFile(fileName, content) {
    const file = prepareFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },
  async moveToTemporaryFile(uri, fileName) {
    const destination = prepareFile(fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
  async deleteTemporaryFiles() {
    for (const name of [SHARED_DIRECTORY, ...MODULE_DIRECTORIES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
