export type ScreenPrivacyAdapter = object;

export const screenPrivacy: ScreenPrivacyAdapter = {};
