import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";

export type BankCard = Schemas["CardResponse"];
export type CardControls = Partial<
  Pick<BankCard, "frozen" | "onlineOn" | "abroadOn" | "contactlessOn">
>;

export function useCards(): Query<BankCard[]> {
  const query = useApiQuery("/cards", {});
  return { ...query, data: query.data?.items };
}
