import { shareAsync } from "expo-sharing";
import { Share, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

const FILE_TYPES = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
  },
  sta: { mimeType: "text/plain", UTI: "public.plain-text" },
  png: { mimeType: "image/png", UTI: "public.png" },
};

export type SharedFileType = keyof typeof FILE_TYPES;

export interface ShareAdapter {
  shareText(text: string): Promise<void>;
  /** Resolves when the share sheet has closed. */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  /** Renders `view` into a PNG file and returns its URI. */
  captureView(view: View): Promise<string>;
}

export const share: ShareAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (uri, type) => shareAsync(uri, FILE_TYPES[type]),
  async captureView(view) {
    const location = await captureRef(view, { format: "png", result: "tmpfile" });
    // iOS returns a path, and Android a URI.
    return location.startsWith("/") ? `file://${location}` : location;
  },
};
