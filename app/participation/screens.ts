import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ParticipationRoutes = {
  ParticipationDetail: { accountId: string };
};

export const participationScreens: ScreenDefinition[] = [];
