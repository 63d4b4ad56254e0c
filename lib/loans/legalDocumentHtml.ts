import type { TFunction } from "i18next";

import { escapeHtml, renderDefinitions, STYLE_SHEET } from "@/lib/accounts/statementHtml";
import type { Language } from "@/utils/text";

import type { LegalDocument } from "./queries";

const TEXT_STYLES = `
  h2 { margin: 12pt 0 4pt; font-size: 10pt; page-break-after: avoid; }
  p { margin: 0; font-size: 9pt; color: inherit; white-space: pre-line; }`;

function renderCells(tag: "th" | "td", cells: string[]): string {
  return `<tr>${cells.map((cell) => `<${tag} class="amount">${escapeHtml(cell)}</${tag}>`).join("")}</tr>`;
}

function renderTable({ heading, columns, rows }: NonNullable<LegalDocument["table"]>): string {
  return `<h2>${escapeHtml(heading)}</h2>
  <table>
    <thead>${renderCells("th", columns)}</thead>
    <tbody>${rows.map((row) => renderCells("td", row)).join("")}</tbody>
  </table>`;
}

export function buildLegalDocumentHtml(
  { title, reference, facts, sections, table }: LegalDocument,
  t: TFunction,
  language: Language,
): string {
  const definitions = renderDefinitions(
    [{ label: t("common.reference"), value: reference }, ...facts].map(({ label, value }) => [
      escapeHtml(label),
      value,
    ]),
  );
  const clauses = sections.map(
    ({ heading, text }) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(text)}</p>`,
  );
  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE_SHEET}${TEXT_STYLES}</style></head>
<body>
  <header><span class="bank">${t("accounts.bankName")}</span><h1>${escapeHtml(title)}</h1></header>
  <dl>${definitions}</dl>
  ${clauses.join("")}
  ${table ? renderTable(table) : ""}
</body>
</html>`;
}
