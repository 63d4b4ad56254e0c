import type { IconName } from "@/components/Icon";
import type { Schemas } from "@/lib/api/types";

export const CATEGORY_ICONS: Record<Schemas["SpendingCategory"], IconName> = {
  groceries: "cart-outline",
  dining: "restaurant-outline",
  transport: "car-outline",
  shopping: "bag-handle-outline",
  bills: "receipt-outline",
  health: "medkit-outline",
  travel: "airplane-outline",
  education: "book-outline",
  entertainment: "film-outline",
  gold: "diamond-outline",
  other: "storefront-outline",
};
