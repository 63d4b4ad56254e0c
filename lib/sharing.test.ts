import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { files } from "./device/files";
import { print } from "./device/print";
import { share } from "./device/share";
import { shareCsv, sharePdf, shareView } from "./sharing";

const mockFileContents = new Map();

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    create() {}
  }
  class File extends Entry {
    write(text) {
      mockFileContents.set(this.uri, text);
    }
    async move(destination) {
      destination.write(mockFileContents.get(this.uri));
      mockFileContents.delete(this.uri);
    }
  }
  class Directory extends Entry {
    exists = true;
    delete() {
      for (const uri of mockFileContents.keys()) {
        if (uri.startsWith(`${this.uri}/`)) mockFileContents.delete(uri);
      }
    }
  }
  return { File, Directory, Paths: { cache: "file:///cache" } };
});

const device = { files, print, share };
let sharedFile;

beforeEach(() => {
  mockFileContents.clear();
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    sharedFile = { uri, mimeType, content: mockFileContents.get(uri) };
  });
  printToFileAsync.mockImplementation(async ({ html }) => {
    mockFileContents.set("file:///cache/Print/1.pdf", html);
    return { uri: "file:///cache/Print/1.pdf" };
  });
});

test("a CSV is shared under its name and type", async () => {
  await shareCsv(device, "ekstre", "a;b");

  expect(sharedFile).toEqual({
    uri: "file:///cache/shared/ekstre.csv",
    mimeType: "text/csv",
    content: "a;b",
  });
});

test("a PDF is shared under its name", async () => {
  await sharePdf(device, "ekstre", "<p>");

  expect(sharedFile).toMatchObject({
    uri: "file:///cache/shared/ekstre.pdf",
    content: expect.stringMatching(/^<p>/),
  });
});

test("a shared file outlives the sheet only on Android, where the receiver reads it late", async () => {
  await sharePdf(device, "ekstre", "<p>");

  expect(mockFileContents.size).toBe(Platform.OS === "android" ? 1 : 0);
});

test("a failed share leaves no file behind", async () => {
  shareAsync.mockRejectedValue(new Error("No activity"));

  await expect(sharePdf(device, "ekstre", "<p>")).rejects.toThrow("No activity");

  expect(mockFileContents.size).toBe(0);
});

test.each(["/tmp/1.png", "file:///tmp/1.png"])("a capture at %s is shared", async (location) => {
  mockFileContents.set("file:///tmp/1.png", "pixels");
  captureRef.mockResolvedValue(location);

  await shareView(device, "dekont", {});

  expect(sharedFile).toMatchObject({ mimeType: "image/png", content: "pixels" });
});
