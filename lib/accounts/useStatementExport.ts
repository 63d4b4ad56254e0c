import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "@/lib/api/useAction";
import { useFormat } from "@/lib/i18n/useFormat";
import { useServices } from "@/lib/services";
import { sharePdf } from "@/lib/sharing";

import { useHolderName } from "./names";
import { type ExportProgress, fetchStatementDocument } from "./statementDocument";
import type { StatementFilter } from "./statementFilter";
import { buildStatementHtml } from "./statementHtml";
import type { AccountDetail } from "./useAccount";

/** Builds and shares a PDF statement. Leaving the screen cancels it. */
export function useStatementExport(filter: StatementFilter) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { api, device } = useServices();
  const holderName = useHolderName();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const action = useAction(
    async (account: AccountDetail) => {
      setProgress(null);
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const options = { account, holderName, filter, signal, onProgress: setProgress };
      const statement = await fetchStatementDocument(api, options);
      if (!statement) return;
      const { from, to } = statement.query;
      const name = [t("accounts.export.fileName"), account.iban.slice(-4), from, to].join("_");
      await sharePdf(device, name, buildStatementHtml(statement, t, language));
    },
    { changesData: false },
  );
  return { ...action, progress };
}
