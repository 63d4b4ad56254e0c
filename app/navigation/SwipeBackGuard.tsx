import { useNavigation, usePreventRemoveContext, useRoute } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

/** Turns off the swipe while going back is intercepted: iOS would pop the screen and push it again. */
export function SwipeBackGuard({ children }: { children: ReactElement }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isIntercepted = usePreventRemoveContext().preventedRoutes[key]?.preventRemove === true;
  useEffect(() => {
    if (!isIntercepted) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isIntercepted]);
  return children;
}
