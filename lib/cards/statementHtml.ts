import type { TFunction } from "i18next";

import { escapeHtml, renderDefinitions, STYLE_SHEET } from "@/lib/accounts/statementHtml";
import { formatDate } from "@/utils/dates";
import { formatMoney } from "@/utils/money";
import type { Language } from "@/utils/text";

import { formatOriginalAmount, getInstallmentLabel, getTransactionTitle } from "./names";
import { type CardStatement, listStatementDetails } from "./statementDetails";

function renderDetails(details: { label: string; value: string | null }[]): string {
  return renderDefinitions(details.map(({ label, value }) => [label, value]));
}

export function buildCardStatementHtml(
  statement: CardStatement,
  t: TFunction,
  language: Language,
): string {
  const formatAmount = (amount: string) => formatMoney(amount, "TRY", language);
  const { summary, terms } = listStatementDetails(statement, t, language, formatAmount);
  const amountsDue = renderDefinitions([
    [t("cards.statements.totalDue"), formatAmount(statement.totalDue)],
    [t("cards.statements.minimum"), formatAmount(statement.minimumPayment)],
    [t("cards.statements.dueDate"), formatDate(statement.dueDate, language, "longDate")],
  ]);
  const rows = statement.lines.map((line) => {
    const labels = [getTransactionTitle(line, t), getInstallmentLabel(line, t)];
    return `<tr>
      <td>${formatDate(line.date, language)}</td>
      <td class="text">${escapeHtml(labels.filter(Boolean).join(" · "))}</td>
      <td class="amount">${formatOriginalAmount(line, language) ?? ""}</td>
      <td class="amount${line.amount.startsWith("-") ? " credit" : ""}">${formatAmount(line.amount)}</td>
    </tr>`;
  });
  const table = `<table>
    <thead><tr>
      <th>${t("common.date")}</th>
      <th>${t("accounts.line.description")}</th>
      <th class="amount">${t("cards.statements.originalAmount")}</th>
      <th class="amount">${t("common.amount")}</th>
    </tr></thead>
    <tbody>${rows.join("")}</tbody>
  </table>`;
  const title = t("cards.statements.documentTitle");

  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE_SHEET}</style></head>
<body>
  <header><span class="bank">${t("accounts.bankName")}</span><h1>${title}</h1></header>
  <dl>${renderDetails(terms)}</dl>
  <dl class="totals">${amountsDue}</dl>
  ${rows.length > 0 ? table : `<p>${t("cards.statements.noLines")}</p>`}
  <dl>${renderDetails(summary)}</dl>
</body>
</html>`;
}
