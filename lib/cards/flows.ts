import { StackActions } from "@react-navigation/native";

import { navigationRef, showResult } from "@/lib/navigation";
import { showToast } from "@/lib/toast";

/** Navigates to My Cards with `cardId` selected, and shows `message` in a toast. */
export function finishCardFlow(message: string, cardId?: string): void {
  const routeNames = navigationRef.getRootState()?.routes.map((route) => route.name) ?? [];
  if (routeNames.includes("Cards")) navigationRef.dispatch(StackActions.popTo("Cards", { cardId }));
  else showResult({ name: "Cards", params: { cardId } });
  showToast(message);
}
