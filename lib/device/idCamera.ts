export type IdCameraAdapter = object;

export const idCamera: IdCameraAdapter = {};
