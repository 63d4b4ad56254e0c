import { type Api, getData } from "@/lib/api/client";

import { buildStatementQuery, type StatementFilter, type StatementLine } from "./statementFilter";
import type { AccountDetail } from "./useAccount";

const PAGE_SIZE = 500;

export interface ExportProgress {
  loadedCount: number;
  lineCount: number;
}

/** The data from which the PDF statement is built. */
export interface StatementDocument {
  account: AccountDetail;
  holderName: string;
  query: ReturnType<typeof buildStatementQuery>;
  openingBalance: string;
  closingBalance: string;
  /** Sorted oldest first. */
  lines: StatementLine[];
}

interface FetchOptions {
  account: AccountDetail;
  holderName: string;
  filter: StatementFilter;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/** Fetches every page of the filtered range. Returns null if `signal` is aborted. */
export async function fetchStatementDocument(
  api: Api,
  { account, holderName, filter, signal, onProgress }: FetchOptions,
): Promise<StatementDocument | null> {
  const path = { id: account.id };
  const query = buildStatementQuery(filter);
  const summary = await getData(
    api.GET("/accounts/{id}/statement-summary", { params: { path, query } }),
  );

  const lines: StatementLine[] = [];
  let cursor: string | null = summary.cursor;
  while (cursor !== null && !signal.aborted) {
    const pageQuery: typeof query & { cursor: string } = { ...query, cursor };
    const params = { path, query: { ...pageQuery, limit: PAGE_SIZE } };
    const page = await getData(api.GET("/accounts/{id}/statements", { params }));
    lines.push(...page.items);
    cursor = page.nextCursor;
    onProgress({ loadedCount: lines.length, lineCount: summary.lineCount });
  }
  if (signal.aborted) return null;
  const { openingBalance, closingBalance } = summary;
  return { account, holderName, query, openingBalance, closingBalance, lines: lines.reverse() };
}
