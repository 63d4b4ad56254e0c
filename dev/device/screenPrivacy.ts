import type { ScreenPrivacyAdapter } from "@/lib/device/screenPrivacy";

export const screenPrivacy: ScreenPrivacyAdapter = {};
