import type { ScreenDefinition } from "@/app/navigation/definitions";

export type OnboardingRoutes = {
  Onboarding: undefined;
};

export const onboardingScreens: ScreenDefinition[] = [];
