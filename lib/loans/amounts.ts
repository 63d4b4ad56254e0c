import { Decimal } from "@/utils/money";

export function sumAmounts(amounts: string[]): string {
  return Decimal.sum(0, ...amounts).toFixed(2);
}
