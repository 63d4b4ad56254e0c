import type { ScreenPrivacyAdapter } from "@/lib/device/screenPrivacy";

/** Does nothing, as a browser has no app switcher. `PrivacyCover` still covers a hidden tab. */
export const screenPrivacy: ScreenPrivacyAdapter = { hideFromAppSwitcher: async () => {} };
