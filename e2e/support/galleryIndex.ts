import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";

const STYLE = `
  body { margin: 24px; font: 14px system-ui, sans-serif; background: #d8dedd; color: #12211f; }
  nav, section { display: flex; flex-wrap: wrap; gap: 8px 16px; }
  figure { margin: 0; }
  img { height: 560px; border-radius: 12px; }`;

const getScreenName = (fileName: string) => fileName.split("--")[0];

function renderFigure(fileName: string): string {
  const caption = path.parse(fileName).name.split("--").slice(1).join(" · ");
  const image = `<img src="${fileName}" alt="${caption}" loading="lazy">`;
  return `<figure><a href="${fileName}">${image}</a><figcaption>${caption}</figcaption></figure>`;
}

/** Writes `index.html`, which shows every screenshot in `directory`, grouped by screen. */
export function writeGalleryIndex(directory: string): void {
  const fileNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".png"))
    .sort();
  const screens = [...new Set(fileNames.map(getScreenName))];
  const links = screens.map((screen) => `<a href="#${screen}">${screen}</a>`);
  const sections = screens.map((screen) => {
    const figures = fileNames.filter((name) => getScreenName(name) === screen).map(renderFigure);
    return `<h2 id="${screen}">${screen}</h2><section>${figures.join("\n")}</section>`;
  });
  writeFileSync(
    path.join(directory, "index.html"),
    `<!doctype html><html lang="en"><meta charset="utf-8"><title>Kervan screens</title>
<style>${STYLE}</style><h1>Kervan screens</h1><nav>${links.join("\n")}</nav>${sections.join("\n")}`,
  );
}
