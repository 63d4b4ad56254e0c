import type { IconName } from "@/components/Icon";
import type { Schemas } from "@/lib/api/types";
import type { Tone } from "@/styles/theme";

export const CATEGORY_TILES: Record<Schemas["SpendingCategory"], { icon: IconName; tone: Tone }> = {
  groceries: { icon: "cart-outline", tone: "positive" },
  dining: { icon: "restaurant-outline", tone: "orange" },
  transport: { icon: "car-outline", tone: "info" },
  shopping: { icon: "bag-handle-outline", tone: "pink" },
  bills: { icon: "receipt-outline", tone: "indigo" },
  health: { icon: "medkit-outline", tone: "negative" },
  travel: { icon: "airplane-outline", tone: "primary" },
  education: { icon: "book-outline", tone: "olive" },
  entertainment: { icon: "film-outline", tone: "purple" },
  gold: { icon: "diamond-outline", tone: "warning" },
  other: { icon: "storefront-outline", tone: "textMuted" },
};
