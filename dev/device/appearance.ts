import type { AppearanceAdapter } from "@/lib/device/appearance";

/** The preview has no native view to restyle. */
export const appearance: AppearanceAdapter = { applyTheme: () => undefined };
