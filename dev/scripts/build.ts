// Exports the production Hermes bundles to dist/, and fails if one contains a development module
// or, with its assets, exceeds MAX_TOTAL_BYTES.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const OUTPUT_DIRECTORY = "dist";
const MAX_TOTAL_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e)\//;

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function sumFileSizes(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map(
    (item) => statSync(path.join(OUTPUT_DIRECTORY, item)).size,
  );
  return sizes.reduce((sum, size) => sum + size, 0);
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

execFileSync("expo", ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: ["ignore", "ignore", "inherit"],
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformFiles> }>("metadata.json");
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error(`The source map of platform=${platform} does not list app/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${developmentSources.join(", ")}`);
  }
  const bytecodeBytes = sumFileSizes([bundle]);
  const assetBytes = sumFileSizes(assets.map((asset) => asset.path));
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(
    `${platform}: bytecode ${formatSize(bytecodeBytes)}, assets ${formatSize(assetBytes)}, total ${formatSize(totalBytes)}`,
  );
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(
      `totalBytes=${totalBytes} of platform=${platform} exceeds MAX_TOTAL_BYTES=${MAX_TOTAL_BYTES}`,
    );
  }
}
