import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export interface PickedDocument {
  name: string;
  content: Blob;
  /** Deletes the picker's copy of the file. */
  discard: () => void;
}

export interface DocumentPickerAdapter {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const documentPicker: DocumentPickerAdapter = {
  async pickDocument() {
    // No type filter: Android's providers give CSV files several different MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, content: file, discard: () => file.delete() };
  },
};
