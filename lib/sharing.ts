import { Platform, type View } from "react-native";

import type { Device } from "@/lib/device";
import type { FileContent } from "@/lib/device/files";
import type { SharedFileType } from "@/lib/device/share";

// Each function takes the file's name without its extension.

export function shareContent(
  device: Device,
  name: string,
  type: SharedFileType,
  content: FileContent,
): Promise<void> {
  return shareTemporaryFile(device, name, type, (fileName) =>
    device.files.writeTemporaryFile(fileName, content),
  );
}

export function shareCsv(device: Device, name: string, text: string): Promise<void> {
  return shareContent(device, name, "csv", text);
}

export function sharePdf(device: Device, name: string, html: string): Promise<void> {
  return shareTemporaryFile(device, name, "pdf", async (fileName) =>
    device.files.moveToTemporaryFile(await device.print.printToPdf(html), fileName),
  );
}

export function shareView(device: Device, name: string, view: View): Promise<void> {
  return shareTemporaryFile(device, name, "png", async (fileName) =>
    device.files.moveToTemporaryFile(await device.share.captureView(view), fileName),
  );
}

async function shareTemporaryFile(
  device: Device,
  name: string,
  type: SharedFileType,
  createFile: (fileName: string) => Promise<string>,
): Promise<void> {
  try {
    await device.share.shareFile(await createFile(`${name}.${type}`), type);
  } catch (error) {
    await device.files.deleteTemporaryFiles();
    throw error;
  }
  // On Android the receiving app may read the file after the sheet has closed, so the file stays
  // until the session is erased.
  if (Platform.OS !== "android") await device.files.deleteTemporaryFiles();
}
