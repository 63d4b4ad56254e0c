import type { ScreenDefinition } from "@/app/navigation/definitions";

export type CardsRoutes = {
  Cards: { cardId?: string } | undefined;
};

export const cardsScreens: ScreenDefinition[] = [];
