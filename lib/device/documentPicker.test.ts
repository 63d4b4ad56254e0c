import { getDocumentAsync } from "expo-document-picker";

import { documentPicker } from "./documentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("a cancelled picker gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test("a picked file keeps its own name, not that of its cached copy", async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "maaş.csv", uri: "file:///cache/1f3a.csv" }],
  });

  expect((await documentPicker.pickDocument()).name).toBe("maaş.csv");
});
