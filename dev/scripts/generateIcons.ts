// Writes the subset of the Ionicons font and glyph map that ICON_NAMES lists.
// With --check, it writes nothing and fails if a committed file differs from that subset.
import { readFileSync, writeFileSync } from "node:fs";

import subsetFont from "subset-font";

import { ICON_NAMES } from "../../lib/icons";

const SOURCE_DIRECTORY = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const FONT_PATH = "assets/fonts/Ionicons.ttf";
const GLYPH_MAP_PATH = "assets/fonts/Ionicons.json";

type GlyphMap = Record<string, number>;

function buildGlyphMap(): GlyphMap {
  const sourceGlyphMap: GlyphMap = JSON.parse(
    readFileSync(`${SOURCE_DIRECTORY}/glyphmaps/Ionicons.json`, "utf8"),
  );
  const entries = ICON_NAMES.map((name) => {
    const codePoint = sourceGlyphMap[name];
    if (codePoint === undefined) throw new Error(`Ionicons has no icon with name=${name}`);
    return [name, codePoint];
  });
  return Object.fromEntries(entries);
}

function writeOrCheckFile(path: string, content: Buffer): void {
  if (!process.argv.includes("--check")) {
    writeFileSync(path, content);
  } else if (!content.equals(readFileSync(path))) {
    throw new Error(`path=${path} does not match ICON_NAMES. Run \`npm run generate:icons\`.`);
  }
}

async function generateIcons(): Promise<void> {
  const glyphMap = buildGlyphMap();
  const sourceFont = readFileSync(`${SOURCE_DIRECTORY}/Fonts/Ionicons.ttf`);
  const font = await subsetFont(sourceFont, String.fromCodePoint(...Object.values(glyphMap)));
  writeOrCheckFile(FONT_PATH, font);
  writeOrCheckFile(GLYPH_MAP_PATH, Buffer.from(`${JSON.stringify(glyphMap, null, 2)}\n`));
}

void generateIcons();
