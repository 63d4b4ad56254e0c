import type { IconName } from "@/components/Icon";
import type { Application } from "@/lib/financing/queries";
import type { Tone } from "@/styles/theme";

export const STATUS_APPEARANCES: Record<Application["status"], { tone: Tone; icon: IconName }> = {
  submitted: { tone: "info", icon: "paper-plane-outline" },
  reviewing: { tone: "warning", icon: "hourglass-outline" },
  approved: { tone: "primary", icon: "document-text-outline" },
  rejected: { tone: "negative", icon: "close" },
  accepted: { tone: "positive", icon: "checkmark" },
  cancelled: { tone: "textMuted", icon: "close" },
  expired: { tone: "textMuted", icon: "time-outline" },
  payment_failed: { tone: "negative", icon: "arrow-undo-outline" },
};
