import type { TFunction } from "i18next";

import { formatDate, getIstanbulDay } from "@/utils/dates";
import { SEPARATORS } from "@/utils/money";
import { BYTE_ORDER_MARK, type Language } from "@/utils/text";

import type { StatementDocument } from "./statementDocument";

/** A spreadsheet in a language with a decimal comma expects semicolons. */
const DELIMITERS = { tr: ";", en: "," };

/** The apostrophe keeps a spreadsheet from running the text as a formula. */
function formatTextCell(text: string): string {
  const inertText = /^\s*[=+\-@]/.test(text) ? `'${text}` : text;
  return `"${inertText.replace(/"/g, '""')}"`;
}

export function buildStatementCsv(
  { account, query, openingBalance, closingBalance, lines }: StatementDocument,
  t: TFunction,
  language: Language,
): string {
  const formatAmountCell = (amount: string) => amount.replace(".", SEPARATORS[language].decimal);
  const buildBalanceRow = (day: string, label: string, balance: string) => [
    day,
    ...[label, "", ""].map(formatTextCell),
    "",
    formatAmountCell(balance),
    account.currency,
    "",
  ];

  const rows = [
    [
      t("common.date"),
      t("accounts.line.kind"),
      t("accounts.line.counterparty"),
      t("accounts.line.description"),
      t("common.amount"),
      t("accounts.detail.balance"),
      t("accounts.detail.currency"),
      t("accounts.line.number"),
    ].map(formatTextCell),
    buildBalanceRow(query.from, t("accounts.export.openingBalance"), openingBalance),
    ...lines.map((line) => [
      `${getIstanbulDay(line.date)} ${formatDate(line.date, language, "time")}`,
      ...[t(`accounts.kinds.${line.kind}`), line.counterparty, line.description].map(
        formatTextCell,
      ),
      ...[line.amount, line.balanceAfter].map(formatAmountCell),
      account.currency,
      line.id,
    ]),
    buildBalanceRow(query.to, t("accounts.export.closingBalance"), closingBalance),
  ];
  return BYTE_ORDER_MARK + rows.map((row) => `${row.join(DELIMITERS[language])}\r\n`).join("");
}
