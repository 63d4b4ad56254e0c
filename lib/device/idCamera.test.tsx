import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";

import { idCamera } from "./idCamera";

const mockTakePicture = jest.fn();
const mockDeleteFile = jest.fn();
const mockSave = jest.fn();
// iOS crops the picture to the viewfinder by itself.
const mockUprightSize = { width: 3000, height: Platform.select({ ios: 2000, android: 4000 }) };
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  rotate: jest.fn().mockReturnThis(),
  renderAsync: async () => ({ ...mockUprightSize, saveAsync: mockSave }),
};

jest.mock("expo-camera", () => ({
  CameraView: function CameraView({ ref }) {
    require("react").useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return null;
  },
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockTakePicture.mockResolvedValue({ uri: "file:///picture.jpg", ...mockUprightSize });
  mockSave.mockResolvedValue({ uri: "file:///cropped.jpg", base64: "content" });
});

function takePhoto() {
  const ref = createRef();
  render(<idCamera.Viewfinder ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current.takePhoto(1.5);
}

test("the photo is the centre of the picture, reduced in size", async () => {
  await takePhoto();

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: Platform.select({ ios: 0, android: 1000 }),
    width: 3000,
    height: 2000,
  });
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 1600 });
});

test("an upright picture is not rotated", async () => {
  await takePhoto();

  expect(mockContext.rotate).not.toHaveBeenCalled();
});

test("a picture from a phone held sideways is turned back before it is cropped", async () => {
  const { width, height } = mockUprightSize;
  mockTakePicture.mockResolvedValue({ uri: "file:///picture.jpg", width: height, height: width });

  await takePhoto();

  expect(mockContext.rotate).toHaveBeenCalledWith(90);
});

test("no file remains after the photo is returned", async () => {
  expect(await takePhoto()).toBe("content");

  expect(mockDeleteFile.mock.calls).toEqual([["file:///cropped.jpg"], ["file:///picture.jpg"]]);
});

test("the picture is deleted when processing fails", async () => {
  mockSave.mockRejectedValue(new Error("The disk is full"));

  await expect(takePhoto()).rejects.toThrow("The disk is full");

  expect(mockDeleteFile).toHaveBeenCalledWith("file:///picture.jpg");
});
