import { useTranslation } from "react-i18next";

import { getData } from "@/lib/api/client";
import type { Account, Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useServices } from "@/lib/services";
import { shareContent } from "@/lib/sharing";
import { BYTE_ORDER_MARK } from "@/utils/text";

import { buildStatementQuery, getDayRange, type StatementFilter } from "./statementFilter";

/** Downloads and shares a statement file for `account`, or for all accounts if it is undefined. */
export function useStatementFile(filter: StatementFilter) {
  const { t } = useTranslation();
  const { api, device } = useServices();

  async function shareFile(
    format: Schemas["ExportFormat"],
    account?: Pick<Account, "id" | "iban">,
  ) {
    // MT940 lines must sum to the closing balance, so `kind` and `searchText` are not applied.
    const range = format === "mt940" ? getDayRange(filter) : buildStatementQuery(filter);
    const params = { query: { ...range, format, accountId: account?.id } };
    const name = [t("accounts.export.fileName"), account?.iban.slice(-4), range.from, range.to]
      .filter(Boolean)
      .join("_");
    if (format === "xlsx") {
      const buffer = await getData(
        api.GET("/statement-export", { params, parseAs: "arrayBuffer" }),
      );
      return shareContent(device, name, "xlsx", new Uint8Array(buffer));
    }
    const text = await getData(api.GET("/statement-export", { params, parseAs: "text" }));
    if (format === "mt940") return shareContent(device, name, "sta", text);
    // Decoding a response may drop its byte order mark, which Excel needs.
    return shareContent(device, name, "csv", BYTE_ORDER_MARK + text.replace(BYTE_ORDER_MARK, ""));
  }

  return useAction(shareFile, { changesData: false });
}
