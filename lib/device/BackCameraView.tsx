import { CameraView } from "expo-camera";
import { type ComponentPropsWithRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";

/**
 * The main lens of an iPhone Pro cannot focus closer than about 20 cm, and without zoom an ID card
 * fills the frame at 9 cm. iOS zooms by `videoMaxZoomFactor ** zoom`: 2.4x for a maximum of 189.
 * `selectedLens` is no alternative, because it matches a lens by its localized name.
 */
const IOS_CLOSE_UP_ZOOM = 0.17;

/** Fills its parent with the back camera's preview, set up for a card or a code at close range. */
export function BackCameraView({
  onCameraReady,
  ...props
}: ComponentPropsWithRef<typeof CameraView>) {
  // `zoom` is applied only after `onCameraReady`, because starting the capture session can change
  // the camera's format, which resets the zoom.
  const [isReady, setIsReady] = useState(false);
  function handleCameraReady() {
    setIsReady(true);
    onCameraReady?.();
  }
  return (
    <CameraView
      {...props}
      facing="back"
      zoom={isReady && Platform.OS === "ios" ? IOS_CLOSE_UP_ZOOM : 0}
      onCameraReady={handleCameraReady}
      style={StyleSheet.absoluteFill}
    />
  );
}
