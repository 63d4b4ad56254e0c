import { printToFileAsync } from "expo-print";

import { print } from "./print";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/1f3a.pdf" })),
}));

test("a PDF is A4 and ignores the phone's font scale", async () => {
  await print.printToPdf("<p>Statement</p>");

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 595,
    height: 842,
    textZoom: 100,
  });
});
