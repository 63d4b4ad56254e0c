import type { IconName } from "@/components/Icon";
import { PURPOSE_ICONS } from "@/components/transfers/appearances";
import type { SavedTransaction } from "@/lib/saved/useSavedTransactions";

export function getSavedIcon(saved: SavedTransaction): IconName {
  if (saved.availability !== "available") return "alert-circle-outline";
  if (saved.kind === "transfer") return PURPOSE_ICONS[saved.payload.purpose ?? "personal"];
  return saved.kind === "fx" ? "repeat-outline" : "calendar-outline";
}
