import type { ScreenDefinition } from "@/app/navigation/definitions";

export type OnboardingRoutes = {
  Onboarding: undefined;
};

export const onboardingScreens: ScreenDefinition[] = [
  {
    name: "Onboarding",
    access: "signedOut",
    title: "onboarding.title",
    getComponent: () => require("./OnboardingScreen").OnboardingScreen,
  },
];
