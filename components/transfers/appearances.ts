import type { IconName } from "@/components/Icon";
import type { DisplayStatus, Transfer } from "@/lib/transfers/useTransfer";
import type { Tone } from "@/styles/theme";

export const STATUS_APPEARANCES: Record<DisplayStatus, { tone: Tone; icon: IconName }> = {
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
export const PURPOSE_ICONS: Record<Transfer["purpose"], IconName> = {
  personal: "person-outline",
  home_rent: "home-outline",
  workplace_rent: "storefront-outline",
  dues: "business-outline",
  commercial: "briefcase-outline",
  employee: "people-outline",
  e_commerce: "cart-outline",
  investment: "trending-up-outline",
  education: "school-outline",
  health: "medkit-outline",
  donation: "heart-outline",
  tax: "document-text-outline",
};
