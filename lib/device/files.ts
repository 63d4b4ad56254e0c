import { Directory, File, Paths } from "expo-file-system";

export type FileContent = string | Uint8Array<ArrayBuffer>;

/** Temporary files, which exist only to be shared. */
export interface FilesAdapter {
  /** Writes `content`, a text as UTF-8, and returns the file's URI. */
  writeTemporaryFile(fileName: string, content: FileContent): Promise<string>;
  /** Takes over a file that another module made, and returns its new URI. */
  moveToTemporaryFile(uri: string, fileName: string): Promise<string>;
  /** Also deletes the copies that the camera, the pickers and printing have left. */
  deleteTemporaryFiles(): Promise<void>;
}

const SHARED_DIRECTORY = "shared";
/** Where Expo's modules leave photos, picked documents and PDFs, on both platforms. */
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
