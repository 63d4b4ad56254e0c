import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

export type PhotoSource = "camera" | "library";

export interface ImagePickerAdapter {
  /** Resolves to a square JPEG of at most `MAX_SIDE` pixels, well below the server's 5 MB. */
  pickSquarePhoto(source: PhotoSource): Promise<Blob | "cancelled" | "denied">;
  /** Resolves to an uncropped JPEG of at most `MAX_PAGE_SIDE` pixels, so that text is legible. */
  pickPagePhoto(source: PhotoSource): Promise<Blob | "cancelled" | "denied">;
}

const MAX_SIDE = 1024;
const MAX_PAGE_SIDE = 2340;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: ImagePicker.CameraType.front,
};

export const imagePicker: ImagePickerAdapter = {
  pickSquarePhoto: (source) => pickPhoto(source, PICKER_OPTIONS, cropToSquareJpeg),
  pickPagePhoto: (source) => pickPhoto(source, { mediaTypes: "images" }, resizeToPageJpeg),
};

async function pickPhoto(
  source: PhotoSource,
  options: ImagePicker.ImagePickerOptions,
  convert: (uri: string) => Promise<Blob>,
) {
  // The system's photo picker needs no permission.
  const result = await (source === "camera"
    ? launchCamera(options)
    : ImagePicker.launchImageLibraryAsync(options));
  if (result === "denied") return result;
  const asset = result.assets?.[0];
  return asset ? convert(asset.uri) : "cancelled";
}

async function launchCamera(
  options: ImagePicker.ImagePickerOptions,
): Promise<ImagePicker.ImagePickerResult | "denied"> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
  return ImagePicker.launchCameraAsync(options).catch((error: { code?: string }) => {
    // Android 9 and older also ask for the storage permission.
    if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return "denied";
    throw error;
  });
}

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

async function resizeToPageJpeg(uri: string): Promise<Blob> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, MAX_PAGE_SIDE / Math.max(original.width, original.height));
  const page = await ImageManipulator.manipulate(original)
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  const saved = await page.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(saved.uri);
}
