import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

export type PhotoSource = "camera" | "library";

export interface ImagePickerAdapter {
  /** Resolves to a square JPEG far below the server's 5 MB, whatever the original was. */
  pickSquarePhoto(source: PhotoSource): Promise<Blob | "cancelled" | "denied">;
}

const MAX_SIDE = 1024;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: ImagePicker.CameraType.front,
};

export const imagePicker: ImagePickerAdapter = {
  async pickSquarePhoto(source) {
    // The system's photo picker needs no permission.
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return "denied";
    }
    const result = await (source === "camera"
      ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    const asset = result.assets?.[0];
    return asset ? cropToSquareJpeg(asset.uri) : "cancelled";
  },
};

async function cropToSquareJpeg(uri: string): Promise<Blob> {
  // The picker's editor can return a rectangle, and its `width` and `height` can be 0.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(original.width, original.height);
  const square = await ImageManipulator.manipulate(original)
    .crop({
      originX: Math.floor((original.width - side) / 2),
      originY: Math.floor((original.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, MAX_SIDE) })
    .renderAsync();
  const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(saved.uri);
}
