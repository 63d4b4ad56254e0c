import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { screenDefinitions } from "./registry";

const GALLERY_DIRECTORY = path.join(__dirname, "../../e2e/gallery");

test("every registered screen is captured in the gallery", () => {
  const gallerySource = readdirSync(GALLERY_DIRECTORY)
    .map((fileName) => readFileSync(path.join(GALLERY_DIRECTORY, fileName), "utf8"))
    .join("\n");

  const missingScreens = screenDefinitions
    .map(({ name }) => name)
    .filter((name) => !gallerySource.includes(`capture("${name}"`));

  expect(missingScreens).toEqual([]);
});
