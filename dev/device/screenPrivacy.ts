import type { ScreenPrivacyAdapter } from "@/lib/device/screenPrivacy";

/** A browser has no app switcher. The shell's own cover still appears in a hidden tab. */
export const screenPrivacy: ScreenPrivacyAdapter = { hideFromAppSwitcher: async () => {} };
