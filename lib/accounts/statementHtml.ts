import type { TFunction } from "i18next";

import { getServerTime } from "@/lib/api/serverClock";
import { themes } from "@/styles/theme";
import { formatDate } from "@/utils/dates";
import { formatIban } from "@/utils/iban";
import { Decimal, formatMoney, sumAmounts } from "@/utils/money";
import type { Language } from "@/utils/text";

import { getAccountName } from "./names";
import type { StatementDocument } from "./statementDocument";
import type { StatementLine } from "./statementFilter";

const { colors } = themes.light;
export const STYLE_SHEET = `
  @page { size: A4; margin: 36pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { margin: 0; font: 9pt/1.35 -apple-system, Roboto, sans-serif; color: ${colors.text}; }
  header { display: flex; justify-content: space-between; align-items: baseline; padding: 12pt 14pt;
    border-radius: 6pt; background: ${colors.brand}; color: ${colors.onBrand}; }
  h1 { margin: 0; font-size: 12pt; }
  .bank { font-size: 16pt; font-weight: 700; color: ${colors.brandAccent}; }
  dl { display: flex; flex-wrap: wrap; margin: 10pt 0; }
  dl div { width: 50%; padding: 3pt 8pt 3pt 0; overflow-wrap: anywhere; }
  dd { margin: 0; font-weight: 600; }
  .totals { padding: 6pt 10pt; border-radius: 6pt; background: ${colors.background}; }
  .totals div { width: auto; flex-grow: 1; }
  .totals dd { font-size: 11pt; }
  dt, th, p { font-size: 8pt; color: ${colors.textMuted}; }
  table { width: 100%; border-collapse: collapse; }
  tr { page-break-inside: avoid; }
  th, td { padding: 4pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left;
    vertical-align: top; white-space: nowrap; }
  .text { width: 100%; white-space: normal; overflow-wrap: anywhere; }
  .amount { text-align: right; font-variant-numeric: tabular-nums; padding-left: 12pt; }
  .credit { color: ${colors.positive}; }`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Renders `entries` as the items of a `<dl>`, omitting those without a value. */
export function renderDefinitions(
  entries: [label: string, value: string | null | undefined][],
): string {
  return entries
    .map(([label, value]) =>
      value ? `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>` : "",
    )
    .join("");
}

function sumLines(lines: StatementLine[]): string {
  return sumAmounts(lines.map((line) => line.amount));
}

export function buildStatementHtml(
  { account, holderName, query, openingBalance, closingBalance, lines }: StatementDocument,
  t: TFunction,
  language: Language,
): string {
  const formatAmount = (amount: string, signed = false) =>
    formatMoney(amount, account.currency, language, { signed });
  const isCredit = (line: StatementLine) => new Decimal(line.amount).isPositive();

  const details = renderDefinitions([
    [t("accounts.detail.holder"), holderName],
    ["IBAN", formatIban(account.iban)],
    [t("common.account"), `${getAccountName(account, t)} · ${account.currency}`],
    [t("accounts.detail.branch"), account.branchName],
    [
      t("accounts.statement.period"),
      [query.from, query.to].map((day) => formatDate(day, language)).join(" – "),
    ],
    [t("accounts.export.createdAt"), formatDate(getServerTime(), language, "dateTime")],
    [t("accounts.statement.kind"), query.kind && t(`accounts.kinds.${query.kind}`)],
    [t("accounts.export.search"), query.searchText],
  ]);
  const totals = renderDefinitions([
    [t("accounts.export.openingBalance"), formatAmount(openingBalance)],
    [t("accounts.export.credits"), formatAmount(sumLines(lines.filter(isCredit)), true)],
    [t("accounts.export.debits"), formatAmount(sumLines(lines.filter((line) => !isCredit(line))))],
    [t("accounts.export.closingBalance"), formatAmount(closingBalance)],
  ]);
  const rows = lines.map(
    (line) => `<tr>
      <td>${formatDate(line.date, language, "dateTime")}</td>
      <td>${t(`accounts.kinds.${line.kind}`)}</td>
      <td class="text">${escapeHtml([line.counterparty, line.description].filter(Boolean).join(" · "))}</td>
      <td class="amount${isCredit(line) ? " credit" : ""}">${formatAmount(line.amount, true)}</td>
      <td class="amount">${formatAmount(line.balanceAfter)}</td>
    </tr>`,
  );
  const table = `<table>
    <thead><tr>
      <th>${t("common.date")}</th>
      <th>${t("accounts.line.kind")}</th>
      <th>${t("accounts.line.description")}</th>
      <th class="amount">${t("common.amount")}</th>
      <th class="amount">${t("accounts.detail.balance")}</th>
    </tr></thead>
    <tbody>${rows.join("")}</tbody>
  </table>`;

  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${t("accounts.export.title")}</title><style>${STYLE_SHEET}</style></head>
<body>
  <header><span class="bank">${t("accounts.bankName")}</span><h1>${t("accounts.export.title")}</h1></header>
  <dl>${details}</dl>
  <dl class="totals">${totals}</dl>
  ${query.kind || query.searchText ? `<p>${t("accounts.export.filteredNotice")}</p>` : ""}
  ${lines.length > 0 ? table : `<p>${t("accounts.statement.emptyTitle")}</p>`}
</body>
</html>`;
}
