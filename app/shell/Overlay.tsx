import type { PropsWithChildren } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Android's back button. */
  onBack: () => void;
}

/** Shows its children above everything, open sheets included. iOS refuses a second Modal. */
export function Overlay({ label, onBack, children }: OverlayProps) {
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
