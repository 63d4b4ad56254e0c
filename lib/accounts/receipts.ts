import { match } from "ts-pattern";

import type { Destination } from "@/lib/navigation";
import { Decimal } from "@/utils/money";

import type { StatementLine } from "./statementFilter";

/** Returns the screen of the record that caused `line`, or null if the customer cannot open one. */
export function findReceiptScreen(line: StatementLine): Destination | null {
  // Only the sender can open a transfer, and the sender's line is a debit or a reversal.
  const isSenderSide = new Decimal(line.amount).isNegative() || line.kind === "reversal";
  const id = line.subjectId;
  return match(line.subjectType)
    .returnType<Destination | null>()
    .with("transfer", () =>
      isSenderSide ? { name: "TransferReceipt", params: { transferId: id } } : null,
    )
    .with("bulk_payment", () => ({ name: "BulkPaymentDetail", params: { bulkPaymentId: id } }))
    .with("fx_trade", () => ({ name: "TradeReceipt", params: { tradeId: id } }))
    .with("gold_order", () => ({ name: "GoldOrderDetail", params: { goldOrderId: id } }))
    .otherwise(() => null);
}
