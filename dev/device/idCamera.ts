import type { IdCameraAdapter } from "@/lib/device/idCamera";

export const idCamera: IdCameraAdapter = {};
