import type { Appearance } from "@/components/transfers/appearances";
import type { Biller, BillPayment } from "@/lib/bills/queries";
import { KIND_TILES } from "@/lib/tiles";

export const CATEGORY_APPEARANCES: Record<Biller["category"], Appearance> = {
  electricity: { icon: "flash-outline", tone: "warning" },
  gas: { icon: "flame-outline", tone: "orange" },
  water: { icon: "water-outline", tone: "info" },
  phone: { icon: "phone-portrait-outline", tone: "purple" },
  internet: { icon: "wifi-outline", tone: "indigo" },
  toll: { icon: "car-outline", tone: "olive" },
  social_security: { icon: "shield-checkmark-outline", tone: "primary" },
  charity: KIND_TILES.donation,
};

export const STATUS_APPEARANCES: Record<BillPayment["status"], Appearance> = {
  draft: { icon: "create-outline", tone: "textMuted" },
  pending_approval: { icon: "hourglass-outline", tone: "warning" },
  in_progress: { icon: "time-outline", tone: "info" },
  paid: { icon: "checkmark", tone: "positive" },
  refunded: { icon: "arrow-undo-outline", tone: "negative" },
  rejected: { icon: "close", tone: "negative" },
  cancelled: { icon: "close", tone: "textMuted" },
  expired: { icon: "time-outline", tone: "textMuted" },
};
