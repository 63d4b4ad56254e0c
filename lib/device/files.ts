export type FilesAdapter = object;

export const files: FilesAdapter = {};
