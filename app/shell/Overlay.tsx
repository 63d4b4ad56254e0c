import type { PropsWithChildren } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** Shows its children above everything, open sheets included. iOS refuses a second Modal. */
export function Overlay({ label, children }: PropsWithChildren<{ label: string }>) {
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label}>
      {children}
    </Modal>
  );
}
