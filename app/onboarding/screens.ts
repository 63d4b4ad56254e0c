import type { ScreenDefinition } from "@/app/navigation/definitions";

export type OnboardingRoutes = {
  Onboarding: undefined;
  Recovery: undefined;
};

export const onboardingScreens: ScreenDefinition[] = [
  {
    name: "Onboarding",
    access: "signedOut",
    title: "onboarding.title",
    getComponent: () => require("./OnboardingScreen").OnboardingScreen,
  },
  {
    name: "Recovery",
    access: "public",
    title: "onboarding.recovery.title",
    getComponent: () => require("./OnboardingScreen").OnboardingScreen,
  },
];
