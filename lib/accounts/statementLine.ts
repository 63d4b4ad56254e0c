import type { Schemas } from "@/lib/api/types";

export type StatementLineDetail = Schemas["StatementLineDetailResponse"];

/** Builds the detail that StatementLineScreen shows for `line` until the full response arrives. */
export function buildInitialLineDetail(line: Schemas["StatementLine"]): StatementLineDetail {
  return {
    ...line,
    counterpartyIban: null,
    counterpartyBankName: null,
    isCounterpartyPayable: false,
    isAwaitingCore: false,
    correctedAt: null,
    saleReference: null,
    invoiceReference: null,
  };
}
