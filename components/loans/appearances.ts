import type { IconName } from "@/components/Icon";
import type { Loan, Repayment } from "@/lib/loans/queries";
import type { Tone } from "@/styles/theme";

export const PRODUCT_TILES: Record<Loan["product"], { tone: Tone; icon: IconName }> = {
  general_goods: { tone: "purple", icon: "cube-outline" },
  vehicle: { tone: "info", icon: "car-outline" },
  housing: { tone: "orange", icon: "home-outline" },
};

export const REPAYMENT_APPEARANCES: Record<Repayment["status"], { tone: Tone; icon: IconName }> = {
  draft: { tone: "textMuted", icon: "create-outline" },
  pending_approval: { tone: "warning", icon: "hourglass-outline" },
  paid: { tone: "positive", icon: "checkmark" },
  rejected: { tone: "negative", icon: "close" },
  cancelled: { tone: "textMuted", icon: "close" },
  expired: { tone: "textMuted", icon: "time-outline" },
  refunded: { tone: "info", icon: "arrow-undo-outline" },
};
