import type { PropsWithChildren } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Handles Android's back button. */
  onBack: () => void;
}

/** Renders its children above all views, including sheets. iOS cannot present a second Modal. */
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
