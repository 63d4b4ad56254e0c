import type { IconName } from "@/components/Icon";
import { CATEGORY_TILES, KIND_TILES } from "@/lib/tiles";
import type { DisplayStatus, Transfer } from "@/lib/transfers/useTransfer";
import type { Tone } from "@/styles/theme";

export interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCES: Record<DisplayStatus, Appearance> = {
  draft: { tone: "textMuted", icon: "create-outline" },
  pending_approval: { tone: "warning", icon: "hourglass-outline" },
  queued: { tone: "info", icon: "time-outline" },
  in_progress: { tone: "info", icon: "sync-outline" },
  sent: { tone: "positive", icon: "checkmark" },
  reversed: { tone: "warning", icon: "arrow-undo-outline" },
  rejected: { tone: "negative", icon: "close" },
  failed: { tone: "negative", icon: "arrow-undo-outline" },
  cancelled: { tone: "textMuted", icon: "close" },
  expired: { tone: "textMuted", icon: "time-outline" },
};

/** The key order is the order of the purpose picker's options. */
export const PURPOSE_APPEARANCES: Record<Transfer["purpose"], Appearance> = {
  personal: { tone: KIND_TILES.transfer_out.tone, icon: "person-outline" },
  home_rent: { tone: "orange", icon: "home-outline" },
  workplace_rent: { tone: "orange", icon: "storefront-outline" },
  dues: { tone: "indigo", icon: "business-outline" },
  commercial: { tone: "info", icon: "briefcase-outline" },
  employee: KIND_TILES.payroll,
  e_commerce: CATEGORY_TILES.shopping,
  investment: { tone: "positive", icon: "trending-up-outline" },
  education: CATEGORY_TILES.education,
  health: CATEGORY_TILES.health,
  donation: KIND_TILES.donation,
  tax: KIND_TILES.tax,
};
