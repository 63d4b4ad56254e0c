import type { ImagePickerAdapter } from "@/lib/device/imagePicker";

/** Opens the browser's file chooser. The server does the cropping and resizing. */
function chooseImage(): Promise<Blob | "cancelled"> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      onchange: () => resolve(input.files?.[0] ?? "cancelled"),
      oncancel: () => resolve("cancelled"),
    });
    input.click();
  });
}

export const imagePicker: ImagePickerAdapter = {
  pickSquarePhoto: chooseImage,
  pickPagePhoto: chooseImage,
};
