import type { ShareAdapter } from "@/lib/device/share";

export const share: ShareAdapter = {};
