import { type Appearance, PURPOSE_APPEARANCES } from "@/components/transfers/appearances";
import type { SavedTransaction } from "@/lib/saved/useSavedTransactions";
import { KIND_TILES } from "@/lib/tiles";

export function getSavedAppearance(saved: SavedTransaction): Appearance {
  if (saved.availability !== "available") return { tone: "warning", icon: "alert-circle-outline" };
  if (saved.kind === "transfer") return PURPOSE_APPEARANCES[saved.payload.purpose ?? "personal"];
  if (saved.kind === "fx") return KIND_TILES.fx_trade;
  return KIND_TILES.loan_repayment;
}
