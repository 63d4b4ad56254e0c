import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { imagePicker } from "./imagePicker";

jest.mock("expo-file-system", () => ({ File: jest.fn((uri) => ({ uri })) }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  CameraType: {},
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

test("a denied camera permission is reported", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickSquarePhoto("camera")).toBe("denied");
});

test("a denied storage permission on Android 9 is reported as a denial", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

  expect(await imagePicker.pickSquarePhoto("camera")).toBe("denied");
});

test("a cancelled picker is reported", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickSquarePhoto("library")).toBe("cancelled");
});

test("a wide HEIC photo becomes its centre square as a JPEG", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///photo.heic" }],
  });
  const saveAsync = async ({ format }) => ({ uri: `file:///square.${format}` });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 4000, height: 3000, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);

  const photo = await imagePicker.pickSquarePhoto("library");

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
  expect(photo.uri).toBe("file:///square.jpeg");
});

test("a tall page photo is scaled down without cropping", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///page.heic" }] });
  const saveAsync = async () => ({ uri: "file:///page.jpeg" });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 3000, height: 4000, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);

  await imagePicker.pickPagePhoto("library");

  expect(context.resize).toHaveBeenCalledWith({ width: 1755 });
});
