import type { CameraCapturedPicture, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { type ComponentType, type Ref, useImperativeHandle, useRef } from "react";
import { Platform } from "react-native";

import { BackCameraView } from "./BackCameraView";
import { type CameraPermission, cameraPermission } from "./cameraPermission";

export interface IdCameraHandle {
  /** Returns a base64 JPEG, cropped to the viewfinder's `aspectRatio`, which must be above 1. */
  takePhoto(aspectRatio: number): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<IdCameraHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface IdCameraAdapter extends CameraPermission {
  /** Fills its parent with the back camera's preview. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

const MAX_WIDTH = 1600;
const JPEG_QUALITY = 0.85;

/**
 * Detects a picture from a phone held sideways, which is rotated relative to the viewfinder.
 * An upright picture has the viewfinder's wide shape on iOS, and the sensor's tall shape on Android.
 */
function isSideways({ width, height }: CameraCapturedPicture): boolean {
  return Platform.OS === "ios" ? height > width : width > height;
}

async function takePhoto(camera: CameraView | null, aspectRatio: number): Promise<string> {
  if (!camera) throw new Error("takePhoto needs a mounted viewfinder");
  const picture = await camera.takePictureAsync();
  try {
    const context = ImageManipulator.manipulate(picture.uri);
    const upright = await (isSideways(picture) ? context.rotate(90) : context).renderAsync();
    // The viewfinder shows the centre of the sensor's picture.
    const width = Math.floor(Math.min(upright.width, upright.height * aspectRatio));
    const height = Math.floor(width / aspectRatio);
    const originX = Math.floor((upright.width - width) / 2);
    const originY = Math.floor((upright.height - height) / 2);
    const image = await ImageManipulator.manipulate(upright)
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
    // An ID card's picture must not remain in the cache directory.
    new File(picture.uri).delete();
  }
}

function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: (aspectRatio) => takePhoto(camera.current, aspectRatio),
  }));
  return <BackCameraView ref={camera} onCameraReady={onReady} onMountError={onError} />;
}

export const idCamera: IdCameraAdapter = { ...cameraPermission, Viewfinder };
