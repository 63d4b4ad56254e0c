import { type Appearance, PURPOSE_APPEARANCES } from "@/components/transfers/appearances";
import type { SavedTransaction } from "@/lib/saved/useSavedTransactions";

export function getSavedAppearance(saved: SavedTransaction): Appearance {
  if (saved.availability !== "available") return { tone: "warning", icon: "alert-circle-outline" };
  if (saved.kind === "transfer") return PURPOSE_APPEARANCES[saved.payload.purpose ?? "personal"];
  if (saved.kind === "fx") return { tone: "purple", icon: "repeat-outline" };
  return { tone: "orange", icon: "calendar-outline" };
}
