import { useNavigation, usePreventRemoveContext, useRoute } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

/**
 * Disables the back swipe while `usePreventRemove` is active, because iOS would pop the screen and
 * then push it again.
 */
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
