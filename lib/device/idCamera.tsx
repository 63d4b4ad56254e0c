import { Camera, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { type ComponentType, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

export interface IdCameraHandle {
  /** Returns what a viewfinder of `aspectRatio` shows, as a base64 JPEG. */
  takePhoto(aspectRatio: number): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<IdCameraHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface IdCameraAdapter {
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Fills its parent with the back camera's picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

const MAX_WIDTH = 1600;
const JPEG_QUALITY = 0.85;

async function takePhoto(camera: CameraView | null, aspectRatio: number): Promise<string> {
  if (!camera) throw new Error("takePhoto needs a mounted viewfinder");
  const picture = await camera.takePictureAsync();
  // The viewfinder shows the centre of the sensor's picture.
  const width = Math.floor(Math.min(picture.width, picture.height * aspectRatio));
  const height = Math.floor(width / aspectRatio);
  const originX = Math.floor((picture.width - width) / 2);
  const originY = Math.floor((picture.height - height) / 2);
  try {
    const image = await ImageManipulator.manipulate(picture.uri)
      .crop({ originX, originY, width, height })
      .resize({ width: Math.min(width, MAX_WIDTH) })
      .renderAsync();
    const { uri, base64 } = await image.saveAsync({
      base64: true,
      compress: JPEG_QUALITY,
      format: SaveFormat.JPEG,
    });
    new File(uri).delete();
    if (!base64) throw new Error("saveAsync returned no base64");
    return base64;
  } finally {
    // No picture of an ID card stays in the phone's cache.
    new File(picture.uri).delete();
  }
}

function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: (aspectRatio) => takePhoto(camera.current, aspectRatio),
  }));
  return (
    <CameraView
      ref={camera}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const idCamera: IdCameraAdapter = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  Viewfinder,
};
