import type { Schemas } from "@/lib/api/types";

export type StatementLineDetail = Schemas["StatementLineDetailResponse"];

/** A listed line as its screen shows it until the transfer's details have loaded. */
export function buildInitialLineDetail(line: Schemas["StatementLine"]): StatementLineDetail {
  return {
    ...line,
    counterpartyIban: null,
    counterpartyBankName: null,
    isCounterpartyPayable: false,
    isAwaitingCore: false,
    saleReference: null,
    invoiceReference: null,
  };
}
